import { fireEvent, screen } from "@testing-library/react-native";
import { press } from "../../../../testing/drivers/renderApp";
import { atTheLine } from "../../../../testing/drivers/atTheLine";

test("shots are corrected, inserted, added and deleted, and Undo takes the last change back", async () => {
  const { scores } = await atTheLine([9, 8], { decimal: false });
  for (const name of [/^Correct a shot/, "Shot 2: 8", "7", "Shot 1: 9"]) await press(name);
  await press("Insert before", "switch");
  for (const name of ["Inner ten", "Add shot", "5"]) await press(name);
  expect(scores()).toEqual([10, 9, 7, 5]);

  await press("Shot 2: 9");
  await press("Delete");
  fireEvent.press(screen.getAllByRole("button", { name: "Delete" }).at(-1)!);
  expect(scores()).toEqual([10, 7, 5]);
  await press("Back");
  await press("Undo");
  expect(scores()).toEqual([10, 9, 7, 5]);
});
