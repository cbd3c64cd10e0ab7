import { screen, waitFor } from "@testing-library/react-native";
import { openClubApp } from "../../../../testing/drivers/openClubApp";
import {
  bookLane,
  MONDAY,
  saveGun,
  seedCompetition,
} from "../../../../testing/builders/rangeBuilders";
import { press } from "../../../../testing/drivers/renderApp";
import { wallTimeAt } from "../../../rules/range/clubTime";
import { deviceZone } from "../../../utils/deviceZone";

const openOnMonday = (timezone = deviceZone()) =>
  openClubApp("admin", "Book", ({ db, clock }) => {
    clock.set(new Date(`${MONDAY}T06:00`).getTime());
    return db.updateTable("clubs").set({ timezone }).execute();
  });

test("the board shows who is on a lane with which gun, and an admin can free it", async () => {
  const { user, athlete } = await openOnMonday();
  await bookLane(athlete.api, { gunId: (await saveGun(user.api)).id, time: "13:00" });
  await press("Day board");
  expect(await screen.findAllByText("Free")).toHaveLength(9);
  await press(/<b>O'Neil<\/b>.*Gun: Walther 1/s);
  await press("Cancel booking");
  await waitFor(() => expect(screen.getAllByText("Free")).toHaveLength(10));
});

test("a closed day and a competition's lanes do not show as free", async () => {
  const { user, athlete } = await openOnMonday();
  await bookLane(athlete.api);
  await seedCompetition(user.api, { entrants: [athlete.id] });
  await user.api.saveTimetable({ body: { hours: [], closedDates: [MONDAY] } });
  await press("Day board");
  expect(await screen.findAllByText("Closed")).toHaveLength(8);
  for (const text of [
    "The range is closed on 1 Mar 2060.",
    "Spring cup",
    /10:00–11:15\sRelay 1/,
    "The range is closed at this time.",
  ])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test("in another zone, the board goes by the phone's day, as the list does", async () => {
  const zone = "Pacific/Kiritimati";
  const { user } = await openOnMonday(zone);
  await bookLane(user.api, wallTimeAt(zone, new Date(`${MONDAY}T22:00`).getTime()));
  await press("Day board");
  expect(await screen.findByRole("button", { name: /^Shooter, 22:00–23:00/ })).toBeOnTheScreen();
});
