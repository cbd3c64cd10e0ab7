import { randomUUID } from "node:crypto";
import { screen } from "@testing-library/react-native";
import { buildSession } from "../../../../testing/builders/sessionBuilders";
import { prepareApp, press } from "../../../../testing/drivers/renderApp";
import { freeHistoryStart } from "../../../rules/read/history";

const cards = () =>
  screen
    .queryAllByRole("button", { name: /^(Rifle|Pistol) \w+, / })
    .map((card) =>
      card.props.accessibilityLabel.replace(/, \d+ \w+ \d{4}.*\n1 shot · average [\d.]+/, ""),
    );

/** History without a connection, over one-shot sessions given as score and fields. */
const openHistory = async (stored: [number, object][], before?: unknown) => {
  const app = await prepareApp({ before });
  const sessions = stored.map(([score, fields]) =>
    buildSession([score], { userId: app.workspace.userId, ...fields }),
  );
  for (const session of sessions)
    app.workspace.sessions.put(session, { mark: "synced", editedAt: 1 });
  app.phone.network.fault = "offline";
  const show = async () => {
    await app.open();
    await press("History", "tab");
  };
  await show();
  return { ...app, sessions, show };
};

const judge = ({ verdicts }, sessionId: string) =>
  verdicts.put(
    { id: randomUUID(), sessionId, coachId: null, coachName: null, text: "Good.", createdAt: 1 },
    { mark: "synced", editedAt: 1 },
  );

const hoursAgo = (hours: number) => ({ startedAt: Date.now() - hours * 3_600_000 });

test("Log and History say that there are no sessions only once the history has arrived", async () => {
  const { phone } = await openHistory([]);
  for (const tab of ["Log", "History"]) {
    await press(tab, "tab");
    expect(await screen.findByText(/^Your history could not be fetched/)).toBeOnTheScreen();
    expect(screen.queryByText(/^No sessions yet/)).toBeNull();
  }
  phone.network.fault = undefined;
  await press("Retry");
  expect(await screen.findByText("No sessions yet — start your first")).toBeOnTheScreen();
  await press("New session");
  expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
});

test("cards come newest first, and a filter that matches none offers all again", async () => {
  await openHistory([
    [9.2, hoursAgo(2)],
    [9.3, { ...hoursAgo(3), type: "match" }],
    [9.1, { ...hoursAgo(1), discipline: "pistol" }],
  ]);
  expect(cards()).toEqual(["Pistol training, 9.1", "Rifle training, 9.2", "Rifle match, 9.3"]);
  await press("Filter: All");
  await press("Match", "radio");
  await press("Close");
  expect(cards()).toEqual(["Rifle match, 9.3"]);
  await press("Filter: Match");
  await press("Pistol", "radio");
  await press("Close");
  expect(screen.getByText("No sessions match this filter.")).toBeOnTheScreen();
  await press("Show all");
  expect(cards()).toHaveLength(3);
});

test("a card says where it has a verdict, waits to sync or for a choice, or was refused", async () => {
  const { workspace, sessions, show } = await openHistory([
    [9.1, hoursAgo(1)],
    [9.2, hoursAgo(2)],
    [9.3, hoursAgo(3)],
    [9.4, hoursAgo(4)],
  ]);
  workspace.sessions.mark(sessions[0].id, "pending");
  workspace.sessions.mark(sessions[1].id, "parked");
  judge(workspace, sessions[2].id);
  workspace.sessions.putRival(sessions[3], { editedAt: 2 });
  await show();
  expect(cards()).toEqual([
    "Rifle training, 9.1, Not synced yet",
    "Rifle training, 9.2, Not synced: the server refused it",
    "Rifle training, 9.3, Coach verdict",
    "Rifle training, 9.4, Changed on two phones: choose a version in Settings, under Sync",
  ]);
});

test("a free user sees 30 local days, and all of it once a sync finds them paid", async () => {
  const start = freeHistoryStart(Date.now());
  const { backend, user, phone } = await openHistory([
    [9.1, { startedAt: start }],
    [9.2, { startedAt: start - 1 }],
  ]);
  expect(cards()).toEqual(["Rifle training, 9.1"]);
  expect(screen.getByText(/^1 older session is kept/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Subscription" })).toBeOnTheScreen();

  await backend.addClub({ [user.id]: "admin" }, { trialEndsAt: Date.now() + 3_600_000 });
  phone.network.fault = undefined;
  await press("Log", "tab");
  await press("History", "tab");
  await screen.findByRole("button", { name: /^Rifle training, 9.2/ });
  expect(screen.queryByText(/older session/)).toBeNull();
});

test("an old session stays open to a free user where it has a verdict or was edited lately", async () => {
  const { workspace, sessions, show } = await openHistory(
    [9.1, 9.2, 9.3].map((score, index) => [score, hoursAgo(9000 + index)]),
  );
  judge(workspace, sessions[0].id);
  workspace.sessions.put(sessions[1], { mark: "synced", editedAt: Date.now() });
  await show();
  expect(cards()).toEqual(["Rifle training, 9.1, Coach verdict", "Rifle training, 9.2"]);
  expect(screen.getByText(/^1 older session is kept/)).toBeOnTheScreen();
});

test("a card shows the exact average per shot", async () => {
  const { workspace, show } = await openHistory([]);
  const match = buildSession([10.3, ...Array(59).fill(10)], { userId: workspace.userId });
  workspace.sessions.put(match, { mark: "synced", editedAt: 1 });
  await show();
  expect(
    screen.getByRole("button", { name: /600\.3, .*60 shots · average 10\.01$/s }),
  ).toBeOnTheScreen();
});
