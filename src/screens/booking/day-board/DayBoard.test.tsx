import { screen, waitFor } from "@testing-library/react-native";
import { openClubApp } from "../../../../testing/drivers/openClubApp";
import { bookLane, MONDAY, saveGun } from "../../../../testing/builders/rangeBuilders";
import { press } from "../../../../testing/drivers/renderApp";

test("the board shows who is on a lane with which gun, and an admin can free it", async () => {
  const { user, athlete } = await openClubApp("admin", "Book", async ({ clock }) =>
    clock.set(new Date(`${MONDAY}T12:00`).getTime()),
  );
  await bookLane(athlete.api, { gunId: (await saveGun(user.api)).id, time: "23:00" });
  await press("Day board");
  expect(await screen.findAllByText("Free")).toHaveLength(9);
  await press(/<b>O'Neil<\/b>.*Gun: Walther 1/s);
  await press("Cancel booking");
  await waitFor(() => expect(screen.getAllByText("Free")).toHaveLength(10));
});
