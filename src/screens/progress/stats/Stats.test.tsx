import { screen } from "@testing-library/react-native";
import { grantPremium } from "../../../../backend/premium/grantPremium";
import { buildSession } from "../../../../testing/builders/sessionBuilders";
import { buildGoal } from "../../../../testing/builders/progressBuilders";
import { prepareApp, press } from "../../../../testing/drivers/renderApp";

const DAY = 86_400_000;
const paid = { before: ({ db }, { email }) => grantPremium(db, email, Date.now() + DAY) };
const times = (count, score) => Array(count).fill(score);
const expectLines = async (...lines) => {
  for (const line of lines) expect(await screen.findByText(line)).toBeOnTheScreen();
};

test("a free user gets the prompt, and opening Stats finds a grant made meanwhile", async () => {
  const { open, backend, user } = await prepareApp();
  await open();
  await press("Stats", "tab");
  expect(screen.getByRole("heading", { name: "Upgrade to unlock" })).toBeOnTheScreen();
  expect(screen.queryByRole("tab", { name: "Trend" })).toBeNull();
  await press("Log", "tab");
  await paid.before(backend, user);
  await press("Stats", "tab");
  expect(await screen.findByRole("tab", { name: "Trend" })).toBeOnTheScreen();
  await expectLines("No sessions yet — start your first");
});

test("Stats and Achievements say that there are no sessions only once the history has arrived", async () => {
  const { open, phone } = await prepareApp(paid);
  phone.network.fault = "offline";
  await open();
  for (const show of [() => press("Stats", "tab"), () => press("Achievements")]) {
    await show();
    await expectLines(/^Your history could not be fetched/);
    expect(screen.queryByText(/^No sessions yet/)).toBeNull();
  }
  phone.network.fault = undefined;
  await press("Retry");
  await expectLines("No sessions yet — start your first");
});

test("offline, the tier holds until it ends, and disciplines are never pooled", async () => {
  const { open, workspace, user, phone, backend } = await prepareApp(paid);
  const userId = user.id;
  workspace.sessions.save(buildSession([...times(10, 10), ...times(10, 9)], { userId }));
  workspace.sessions.save(
    buildSession([8], {
      userId,
      discipline: "pistol",
      decimal: false,
      startedAt: Date.now() - DAY,
    }),
  );
  workspace.goals.save(buildGoal({ userId, shotCount: 20, targetTenths: 2000 }));
  phone.network.fault = "offline";
  await open();
  await press("Stats", "tab");
  await expectLines("Average: 9.50", "Sessions: 1");
  await press("Fatigue", "tab");
  await expectLines("Last series minus first: -1.00 per shot");
  await press("Consistency", "tab");
  await expectLines("Latest: 0.50");
  await press("Series profile", "tab");
  await expectLines("Sessions of 20 shots: 1", "Series 2: 90.0");

  await press("Pistol, whole rings", "radio");
  await expectLines("Finish a session of 10 shots or more to see your series.");
  await press("Fatigue", "tab");
  await expectLines("Finish a session of 20 shots or more to see fatigue.");
  await press("Skills", "tab");
  await expectLines("Accuracy: 50", "Endurance: No data yet");
  await press("Goals", "tab");
  await expectLines(/Best result: 190\.0/);

  await press("Log", "tab");
  backend.clock.offset = 2 * DAY;
  await press("Stats", "tab");
  await expectLines("Upgrade to unlock");
});

test("Achievements shows the streak, the badges and the bests", async () => {
  const { open, workspace, user } = await prepareApp(paid);
  for (const [score, startedAt] of [
    [10.9, Date.now() - 7 * DAY],
    [9, Date.now()],
  ])
    workspace.sessions.save(buildSession(times(10, score), { userId: user.id, startedAt }));
  await open();
  await press("Stats", "tab");
  await press("Achievements");
  await expectLines("Current: 2 weeks", /^A 10\.9: \d/, "10 sessions: Not yet");
  expect(screen.getByRole("button", { name: /^Rifle training, 109\.0/ })).toBeOnTheScreen();
});
