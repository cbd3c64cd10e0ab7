import { screen } from "@testing-library/react-native";
import { openClubApp } from "../../../../testing/drivers/openClubApp";
import { confirm, reconnect } from "../../../../testing/drivers/rangeSteps";
import { press, settle, type } from "../../../../testing/drivers/renderApp";
import { storeSession } from "../../../../testing/builders/storeSession";

const slipping = async (backend, athlete) => {
  for (const [daysAgo, score] of [9.5, 10, 10.2].entries())
    await storeSession(backend, athlete, { score, daysAgo });
  await storeSession(backend, athlete, {
    score: 8,
    daysAgo: 5,
    discipline: "pistol",
    decimal: false,
  });
};

const REASON = "Rifle: down 0.60 a shot against the mean of 2 earlier sessions.";

test("a coach goes from the reason to the trend, and writes, rewords and withdraws one verdict", async () => {
  const { phone, backend } = await openClubApp("coach", "Today", slipping);
  await press(`<b>O'Neil</b>, -0.60, ${REASON}`);
  expect(await screen.findByText("Latest: 9.50")).toBeOnTheScreen();
  await press("Pistol, whole rings", "radio");
  expect(screen.getByText("Latest: 8.00")).toBeOnTheScreen();

  await press(/^Rifle training, 95\.0/);
  await screen.findByText("Athlete: <b>O'Neil</b>");
  await press("Write verdict");
  expect(screen.getByText("Athlete: <b>O'Neil</b>")).toBeOnTheScreen();
  await press("Save");
  expect(await screen.findByText("Fill this in.")).toBeOnTheScreen();
  await type("Your verdict", "Slow down");
  phone.network.fault = "lostReply";
  await press("Save");
  expect(await screen.findByText("Needs connection")).toBeOnTheScreen();
  await press("Back");
  expect(screen.getByText("Leave without saving what you typed?")).toBeOnTheScreen();
  await press("Cancel");
  phone.network.fault = undefined;
  await press("Save");

  await press("Edit verdict");
  expect(screen.getByLabelText("Your verdict")).toHaveDisplayValue("Slow down");
  await type("Your verdict", "Breathe first");
  phone.network.fault = (call) => (call.startsWith("GET") ? "offline" : undefined);
  await press("Save");
  await press("Edit verdict");
  expect(screen.getByLabelText("Your verdict")).toHaveDisplayValue("Breathe first");
  await reconnect(phone);
  await press("Back");
  expect(await screen.findByText(/Breathe first/)).toBeOnTheScreen();
  expect(await backend.db.selectFrom("verdicts").select("text").execute()).toEqual([
    { text: "Breathe first" },
  ]);

  await press("Back");
  await press(/^Rifle training, 95\.0.*Coach verdict/);
  await press("Edit verdict");
  phone.network.fault = "lostReply";
  await confirm("Withdraw");
  await screen.findByText("Needs connection");
  await reconnect(phone);
  await screen.findByRole("button", { name: "Write verdict" });
  expect(screen.queryByText(/Breathe first/)).toBeNull();
});

test("offline, Today says so and can be retried", async () => {
  const { phone, open } = await openClubApp("coach", "Log");
  phone.network.fault = "offline";
  await open();
  await press("Today", "tab");
  expect(await screen.findByText("Needs connection")).toBeOnTheScreen();
  phone.network.fault = undefined;
  await press("Retry");
  await press("<b>O'Neil</b>, Inactive, No session of 10 or more shots yet.");
  expect(await screen.findByText(/once the athlete's phone has synced/)).toBeOnTheScreen();
});

test("the trend's best and count cover more sessions than the list has loaded", async () => {
  await openClubApp("coach", "Today", async (backend, athlete) => {
    for (let daysAgo = 0; daysAgo < 130; daysAgo++)
      await storeSession(backend, athlete, { daysAgo, score: daysAgo === 129 ? 10.7 : 9 });
  });
  await press(/^<b>O'Neil/);
  expect(await screen.findByText("Best: 10.70")).toBeOnTheScreen();
  expect(screen.getByText("Sessions: 130")).toBeOnTheScreen();
  await settle();
});

test.each([
  ["This no longer exists.", (_, athlete) => athlete.api.leaveClub()],
  [
    "Your role does not allow this.",
    ({ db }) => db.updateTable("memberships").set({ role: "athlete" }).execute(),
  ],
])(
  "after “%s”, nothing of the athlete is left, on this screen or behind it",
  async (refusal, endAccess) => {
    const { backend, phone, athlete } = await openClubApp("coach", "Today", (backend, athlete) =>
      storeSession(backend, athlete, { note: "Slept badly" }),
    );
    await press(/^<b>O'Neil/);
    await press(/^Rifle training, 100\.0/);
    await screen.findByText(/Slept badly/);
    await endAccess(backend, athlete);
    await reconnect(phone);
    await screen.findByText(refusal);
    expect(screen.queryByText(/Slept badly/)).toBeNull();
    phone.network.fault = "offline";
    await press("Back");
    await screen.findByText("Needs connection");
    expect(screen.queryByText(/O'Neil|100\.0/, { includeHiddenElements: true })).toBeNull();
  },
);

test.each([
  ["Your role in the club is now Athlete.", { role: "athlete" }],
  ["You are no longer a member of Test club. You keep your sessions.", { leftAt: 1 }],
])("Today goes from under a coach, who is told “%s”", async (reason, change) => {
  const { backend, user } = await openClubApp("coach", "Log");
  await backend.db.updateTable("memberships").set(change).where("userId", "=", user.id).execute();
  await press("Today", "tab");
  await screen.findByText(reason);
  expect(screen.queryByRole("tab", { name: "Today" })).toBeNull();
  await press("Close");
  expect(screen.queryByText(reason)).toBeNull();
});
