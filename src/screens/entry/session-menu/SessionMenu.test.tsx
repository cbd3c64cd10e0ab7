import { fireEvent, screen } from "@testing-library/react-native";
import { atTheLine } from "../../../../testing/drivers/atTheLine";
import { press, type } from "../../../../testing/drivers/renderApp";

const confirm = (name: string) => fireEvent.press(screen.getAllByRole("button", { name }).at(-1)!);

test("sights, sighters and the note each lead back to the shots, and survive the debrief and a kill", async () => {
  const { stored, open, scores } = await atTheLine([9], { decimal: false });
  for (const name of ["Session", "Sights moved", "Session", "Note"]) await press(name);
  await type("Note (optional)", "Two clicks left");
  for (const name of ["Continue", "Session"]) await press(name);
  await press("Sighters", "switch");
  await press("Finish");
  await open();
  for (const name of ["Back", "7"]) await press(name);
  expect(scores()).toEqual([9]);
  expect(stored().logbook.running()!.session).toMatchObject({
    note: "Two clicks left",
    shots: [{ sightsMoved: true }],
    sighters: [{ tenths: 70 }],
  });
});

test("a session finished early goes on as one session everywhere, and Discard drops only what was added", async () => {
  const { stored, scores, phone } = await atTheLine([9, 8], { decimal: false });
  phone.network.fault = "offline";
  for (const name of ["Finish", "Finish session", "Session", "Continue shooting", "7"])
    await press(name);
  expect(scores()).toEqual([9, 8, 7]);
  await press("Back");
  expect(screen.getByRole("button", { name: /^Rifle training, / })).toHaveTextContent(/24-0x/);
  await press("Settings", "tab");
  await press("Sign out");
  expect(screen.getByText(/^1 session is not synced/)).toBeOnTheScreen();
  await press("Cancel");
  await press("History", "tab");
  for (const name of [
    /^Rifle training, 24-0x.*In progress/s,
    "Session",
    "Correct shots",
    "Shot 1: 9",
    "5",
    "Back",
    "Back",
  ])
    await press(name);
  expect(screen.getByText("In progress")).toBeOnTheScreen();
  expect(screen.getAllByText(/20-0x/)).not.toEqual([]);
  for (const name of ["Session", "Discard"]) await press(name);
  expect(screen.getByText(/It stays finished, with its 2 shots\./)).toBeOnTheScreen();
  confirm("Discard");
  expect(scores()).toBeUndefined();
  expect(stored().sessions.list()).toMatchObject([{ data: { totalTenths: 170 } }]);
});

test("a finished session is deleted after a question", async () => {
  const { stored } = await atTheLine([9.5]);
  for (const name of ["Finish", "Finish session", "Session", "Delete"]) await press(name);
  expect(stored().sessions.all()).toHaveLength(1);
  confirm("Delete");
  expect(stored().sessions.all()).toEqual([]);
  expect(await screen.findByText("No sessions yet — start your first")).toBeOnTheScreen();
});
