import { fireEvent, screen } from "@testing-library/react-native";
import { press } from "../../../../testing/drivers/renderApp";
import { atTheLine } from "../../../../testing/drivers/atTheLine";

test("discarding the running session asks first", async () => {
  const { scores } = await atTheLine([9.5, 9.6]);
  await press("Back");
  await press("Discard");
  expect(screen.getByText(/Discard this session and its 2 shots\?/)).toBeOnTheScreen();
  expect(scores()).toHaveLength(2);
  fireEvent.press(screen.getAllByRole("button", { name: "Discard" }).at(-1)!);
  expect(scores()).toBeUndefined();
  expect(screen.getByText("No sessions yet — start your first")).toBeOnTheScreen();
});
