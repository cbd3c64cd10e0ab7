import { randomUUID } from "node:crypto";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { at, PISTOL, times } from "../../../../testing/builders/readBuilders";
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

test("a keypad session shows its facts, flag, debrief and own verdicts, and its card the debrief", async () => {
  await openRead(SHOTS, { feeling: 4, note: "\nCold <b>hands</b>\nNew grip" });
  for (const text of [
    "Not enough comparable sessions",
    "Shots 1, 3, 6, 9 and 10 were the best: 10 each, which is 0.8 above the average.",
    "Shot 4 (6) cost 3.6 points.",
    "Below 7",
    "Feeling: 4 of 5",
    "Cold <b>hands</b> New grip",
    "Squeeze, then follow through.",
    "Coach A, 4 Mar 2026",
  ])
    expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.queryByText("About another day.")).toBeNull();
  expect(screen.queryByRole("heading", { name: "Group" })).toBeNull();
  await press("Done");
  await press("History", "tab");
  expect(
    screen.getByRole("button", { name: /Feeling: 4 of 5\sCold <b>hands<\/b>, Coach/ }),
  ).toBeOnTheScreen();
});

test("a plotted session shows its group, and names its snatches with the reason", async () => {
  await openRead(
    [[14, -14], [0, 0], [16, -10], 0, ...[2, 4, 6, 8, 10, 12].map((hour) => at(hour, 4)), [0, 0]],
    { hand: "left" },
  );
  expect(screen.getByText("Shots 1 (8) and 3 (8)")).toBeOnTheScreen();
  expect(screen.getByText(/^2 shots landed low right/)).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Suspected snatch" })).toBeOnTheScreen();
  expect(screen.getByText("Centre: 3.0 mm right, 2.4 mm low")).toBeOnTheScreen();
});

test("a flag that chance explains stays calm, and a long list unfolds", async () => {
  await openRead(Array.from({ length: 24 }, (_, hour) => at(hour, 40)));
  expect(screen.queryByText("Suspected snatch")).toBeNull();
  expect(screen.getByText(/^4 shots landed low left.*by chance\.$/)).toBeOnTheScreen();
  await press("Show all");
  expect(screen.getByText(/^Shots 1\s.* and 24\s\(6\)$/)).toBeOnTheScreen();
});

test("the face follows the series or shot that is picked, and else the last sight setting", async () => {
  const specs = [...times(10, at(3, 10)), ...times(10, at(12, 2))];
  const { shots } = buildSession(specs, PISTOL);
  shots[9].sightsMoved = true;
  await openRead(specs, {}, { shots });
  expect(screen.getByText("Centre: 2.0 mm high")).toBeOnTheScreen();
  expect(screen.getByText(/^Shots 1 to 10, before .*10.0 mm right.*points\.$/)).toBeOnTheScreen();

  await press("Series 1: 90", "switch");
  expect(screen.getByRole("img", { name: /^Target with shots 1 to 10/ })).toBeOnTheScreen();
  expect(screen.getByText("Centre: 10.0 mm right")).toBeOnTheScreen();
  await press("Shot 7: 9", "switch");
  expect(screen.getByText("Shot 7: 9 (3 o'clock)")).toBeOnTheScreen();
  await press("Series 1: 90", "switch");
  expect(screen.getByRole("img", { name: /^Target with shots 11 to 20/ })).toBeOnTheScreen();
});

test("the comparison follows earlier sessions as they come, change and go", async () => {
  const { workspace, session, open } = await openRead(SHOTS);
  const store = (score: number, days: number, fields = {}) => {
    const startedAt = session.startedAt - days * 86_400_000;
    const other = buildSession(times(10, score), { ...PISTOL, startedAt, ...fields });
    workspace.sessions.put(other, { mark: "synced", editedAt: 1 });
    return other.id;
  };
  const expectOnReopening = async (text: RegExp) => {
    await open();
    await press(/^Pistol training/);
    expect(screen.getByText(text)).toBeOnTheScreen();
  };
  const [id] = [store(9, 1), store(9, 2), store(9, 3)];
  await expectOnReopening(/3 comparable sessions.*\(90.0\)/);
  store(6, 1, { id });
  await expectOnReopening(/3 comparable sessions.*\(80.0\)/);
  workspace.sessions.putDeletion(id, { mark: "synced", editedAt: 2 });
  await expectOnReopening(/So far: 2/);
});

test("the foot leads on to another session with the same plan, unless one is running", async () => {
  const { stored } = await openRead(SHOTS, { type: "training", plannedShots: 40 });
  await press("Another like this");
  await press("Start");
  expect(stored().logbook.running()!.session).toMatchObject({ ...PISTOL, plannedShots: 40 });
  await press("Back");
  expect(screen.queryByRole("button", { name: "Another like this" })).toBeNull();
  await press("Done");
  expect(screen.getByRole("button", { name: "Continue" })).toBeOnTheScreen();
});

test("Delete asks first, and a delete that fails is shown and keeps the session", async () => {
  const { phone, workspace, stored, session } = await openRead(SHOTS);
  await press("Session");
  await press("Delete");
  await press("Cancel");
  expect(stored().sessions.get(session.id)).toBeDefined();

  const disk = phone.disks.get(workspace.name)!;
  disk.full = true;
  await confirmDelete();
  expect(await screen.findByText(/^Not saved: storage is full/)).toBeOnTheScreen();
  expect(stored().sessions.get(session.id)).toBeDefined();

  disk.full = false;
  await confirmDelete();
  expect(stored().sessions.get(session.id)).toBeUndefined();
  expect(screen.getByText("No sessions yet — start your first")).toBeOnTheScreen();
});

test("correcting a shot makes the read again", async () => {
  await openRead(SHOTS);
  await press("Session");
  await press("Correct shots");
  await press("Shot 4: 6");
  await press("Inner ten");
  await press("Back");
  await press("Back");
  expect(screen.getByTestId("result")).toHaveTextContent("96-1x");
  expect(screen.getByText("No shot was below 9.")).toBeOnTheScreen();
  expect(screen.queryByText("Below 7")).toBeNull();
});
