import { fireEvent, screen } from "@testing-library/react-native";
import { atTheLine } from "../../../../testing/drivers/atTheLine";
import { press } from "../../../../testing/drivers/renderApp";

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

test("any shot takes a direction and the sights' mark, and the count can start anywhere", async () => {
  const { scores, stored } = await atTheLine([5.5, 9.8, 10.1]);
  const more = async (shot: string) => {
    await press(shot);
    await press("More", "tab");
  };
  await press(/^Correct a shot/);
  await more("Shot 2: 9.8");
  await press("Direction: None");
  await press("3 o'clock");
  await more("Shot 2: 9.8");
  await press("Sights moved after it", "switch");
  expect(stored().logbook.running()!.session.shots[1]).toMatchObject({
    tenths: 98,
    position: { x: 288, y: 0 },
    estimated: true,
    sightsMoved: true,
  });

  await more("Shot 2: 9.8");
  for (const name of ["Sighters up to here", "Confirm"]) await press(name);
  expect(scores()).toEqual([10.1]);
  expect(screen.getByText("Sights moved after sighter 2")).toBeOnTheScreen();
  await more("Sighter 2: 9.8");
  for (const name of ["Count from here", "Confirm"]) await press(name);
  expect(scores()).toEqual([9.8, 10.1]);
  expect(screen.getByText("Sights moved after shot 1")).toBeOnTheScreen();
});

test("a full session explains Insert before a score is keyed", async () => {
  await atTheLine([...Array(9).fill(9), 8], { decimal: false });
  for (const name of [/^Correct a shot/, "Shot 10: 8"]) await press(name);
  await press("Insert before", "switch");
  expect(screen.getByText(/^No room to insert/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Inner ten" })).toBeNull();
});
