import { randomUUID } from "node:crypto";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { buildSession, type ShotSpec } from "../../../../testing/builders/sessionBuilders";
import { prepareApp, press } from "../../../../testing/drivers/renderApp";

const SHOTS = [10, 9, 10, 6, 9, 10, 9, 9, 10, 10];

const openRead = async (shots: ShotSpec[], fields = {}, edit = {}) => {
  const app = await prepareApp();
  const session = buildSession(shots, {
    userId: app.workspace.userId,
    discipline: "pistol",
    decimal: false,
    ...fields,
  });
  app.workspace.sessions.put({ ...session, ...edit }, { mark: "synced", editedAt: 1 });
  const verdict = { sessionId: session.id, coachId: null, createdAt: Date.UTC(2026, 2, 4, 12) };
  for (const own of [
    { text: "Squeeze, then follow through.", coachName: "Coach A" },
    { text: "About another day.", coachName: null, sessionId: randomUUID() },
  ])
    app.workspace.verdicts.put(
      { ...verdict, ...own, id: randomUUID() },
      { mark: "synced", editedAt: 1 },
    );
  await app.open();
  await press(/^Pistol training/);
  return { ...app, session };
};

const confirmDelete = async () => {
  await press("Delete");
  await act(async () => fireEvent.press(screen.getAllByRole("button", { name: "Delete" }).at(-1)!));
};

test("a keypad session shows its facts, flag, debrief and own verdicts, but no group", async () => {
  await openRead(SHOTS, { feeling: 4, note: "Cold <b>hands</b>" });
  for (const text of [
    "Not enough comparable sessions",
    "9 of your 10 shots were 9 or better.",
    "Shot 4 (6) alone cost 4 of the 8 points you dropped.",
    "Below 7",
    "Feeling: 4 of 5",
    "Cold <b>hands</b>",
    "Squeeze, then follow through.",
    "Coach A, 4 Mar 2026",
  ])
    expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.queryByText("About another day.")).toBeNull();
  expect(screen.queryByRole("heading", { name: "Group" })).toBeNull();
});

test("a plotted session shows its group, and names its snatches with the reason", async () => {
  await openRead([[14, -14], [0, 0], [16, -10], 0], { hand: "left" });
  expect(screen.getByText("Shots 1 (8), 3 (8)")).toBeOnTheScreen();
  expect(screen.getByText(/^2 shots landed low right/)).toBeOnTheScreen();
  expect(
    screen.getByRole("img", { name: /^Target with 3 plotted hits. Centre 12.8 mm low right/ }),
  ).toBeOnTheScreen();
});

test("Delete asks first, and a delete that fails is shown and keeps the session", async () => {
  const { phone, workspace, stored, session } = await openRead(SHOTS);
  await press("Delete");
  await press("Cancel");
  expect(stored().sessions.get(session.id)).toBeDefined();

  const disk = phone.disks.get(workspace.name)!;
  disk.full = true;
  await confirmDelete();
  expect(await screen.findByText(/^Not saved: storage is full/)).toBeOnTheScreen();
  expect(screen.getByTestId("result")).toHaveTextContent("92-0x");

  disk.full = false;
  await confirmDelete();
  expect(stored().sessions.get(session.id)).toBeUndefined();
  expect(screen.getByText("No sessions yet — start your first")).toBeOnTheScreen();
});

test("correcting a shot makes the read again", async () => {
  await openRead(SHOTS);
  await press("Correct shots");
  await press("Shot 4: 6");
  await press("Inner ten");
  await press("Back");
  expect(screen.getByTestId("result")).toHaveTextContent("96-1x");
  expect(screen.getByText("None of your 10 shots was below 9.")).toBeOnTheScreen();
  expect(screen.queryByText("Below 7")).toBeNull();
});
