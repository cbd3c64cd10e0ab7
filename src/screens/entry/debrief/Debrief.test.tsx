import { screen } from "@testing-library/react-native";
import { press, type } from "../../../../testing/drivers/renderApp";
import { atTheLine } from "../../../../testing/drivers/atTheLine";

test("feeling and note are saved with the session, and a note that is too long is refused", async () => {
  const { stored } = await atTheLine([9.5]);
  await press("Finish");
  await press("4", "radio");
  await type("Note (optional)", "x".repeat(4001));
  expect(screen.getByText("Use at most 4,000 characters.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Finish session" })).toBeDisabled();
  await type("Note (optional)", "Calm");
  await press("Finish session");
  expect(stored().sessions.all()).toMatchObject([{ feeling: 4, note: "Calm", status: "finished" }]);
});
