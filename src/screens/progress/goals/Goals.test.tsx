import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { system } from "expo-notifications";
import { buildSession } from "../../../../testing/builders/sessionBuilders";
import { buildGoal } from "../../../../testing/builders/progressBuilders";
import {
  prepareApp,
  prepareNewPhone,
  press,
  settle,
  type,
} from "../../../../testing/drivers/renderApp";
import { speaker } from "../../../services/device/speaker";

afterEach(() => speaker.hush());

test("a free user sets, meets and deletes a goal with no connection", async () => {
  const { open, stored, workspace, user, phone } = await prepareApp();
  workspace.sessions.save(
    buildSession(Array(60).fill(10.3), { userId: user.id, startedAt: Date.now() }),
  );
  phone.network.fault = "offline";
  await open();
  await press("Goals");
  expect(await screen.findByText(/^Your history could not be fetched/)).toBeOnTheScreen();
  expect(screen.queryByText(/^No goals yet/)).toBeNull();
  phone.network.fault = undefined;
  await press("Retry");
  expect(await screen.findByText("No goals yet — set your first")).toBeOnTheScreen();
  phone.network.fault = "offline";
  await press("New goal");
  await type("Target, at least", "700");
  await press("Save");
  expect(await screen.findByText(/^No session can reach this/)).toBeOnTheScreen();
  await type("Target, at least", "620,5");
  await press("Save");
  await press(/^620\.5 in 60 shots, Open, Rifle, decimal\sBest result: 618\.0/);
  expect(stored().goals.all()).toMatchObject([{ targetTenths: 6205, achieved: false }]);

  await type("Target, at least", "618");
  await press("Save");
  await press(/^618\.0 in 60 shots, Achieved/);
  await press("Delete");
  await act(async () => fireEvent.press(screen.getAllByRole("button", { name: "Delete" }).at(-1)!));
  expect(await screen.findByText("No goals yet — set your first")).toBeOnTheScreen();
  expect(stored().goals.all()).toEqual([]);
});

test("a failed save and Back both keep what was typed", async () => {
  const { open, workspace, user, phone } = await prepareApp();
  workspace.goals.save(buildGoal({ userId: user.id }));
  await open();
  await press("Goals");
  await press(/^100\.0 in 10 shots/);
  await type("Target, at least", "101");
  await settle();
  phone.disks.get(workspace.name)!.full = true;
  await press("Save");
  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  await press("Back");
  expect(screen.getByText("Leave without saving what you typed?")).toBeOnTheScreen();
  await press("Cancel");
  expect(screen.getByLabelText("Target, at least")).toHaveDisplayValue("101");
});

test("a stored mark or badge shows nothing that the sessions do not prove", async () => {
  const { open, workspace, user } = await prepareApp({
    before: ({ addClub }, { id }) =>
      addClub({ [id]: "admin" }, { trialEndsAt: Date.now() + 3_600_000 }),
  });
  workspace.sessions.save(buildSession(Array(10).fill(9.9), { userId: user.id }));
  workspace.goals.save(buildGoal({ userId: user.id, achieved: true }));
  workspace.badges.save({ userId: user.id, code: "goalMet", earnedAt: 1 });
  await open();
  await press("Goals");
  expect(screen.getByRole("button", { name: /^100\.0 in 10 shots, Open/ })).toBeOnTheScreen();
  await press("Back");
  await press("Stats", "tab");
  await press("Achievements");
  expect(screen.getByText("A goal met: Not yet")).toBeOnTheScreen();
  expect(screen.getByText(/^First session: \d/)).toBeOnTheScreen();
});

test("an open form undoes neither a deadline nor a deletion that arrives meanwhile", async () => {
  const { open, workspace, user, stored } = await prepareApp();
  const goal = buildGoal({ userId: user.id });
  workspace.goals.save(goal);
  await open();
  await press("Goals");
  await press(/^100\.0 in 10 shots/);
  workspace.goals.save({ ...goal, deadline: "2099-05-06" });
  await type("Target, at least", "101");
  await press("Save");
  expect(stored().goals.all()).toEqual([{ ...goal, deadline: "2099-05-06", targetTenths: 1010 }]);

  await press(/^101\.0 in 10 shots/);
  workspace.goals.delete(goal.id);
  await type("Target, at least", "102");
  await press("Save");
  expect(await screen.findByText("This no longer exists.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Target, at least")).toHaveDisplayValue("102");
  expect(stored().goals.all()).toEqual([]);
});

test("the app reports a free user's badges and achieved goal to the server", async () => {
  const { open, workspace, user, backend } = await prepareApp();
  workspace.sessions.save(buildSession(Array(10).fill(10), { userId: user.id }));
  workspace.goals.save(buildGoal({ userId: user.id }));
  await open();
  const rows = (table) => backend.db.selectFrom(table).selectAll().execute();
  await waitFor(
    async () =>
      expect([await rows("goals"), await rows("badges")]).toMatchObject([
        [{ achieved: 1 }],
        { length: 3 },
      ]),
    { timeout: 20_000 },
  );
  await settle();
});

test("with no account, a goal, weekly practice and a programme all outlive a kill", async () => {
  const { open } = await prepareNewPhone();
  await open();
  await press("Log without an account");
  await type("Name", "Kim");
  await press("Save");
  await press("Goals");
  await press("New goal");
  await type("Target, at least", "600");
  await press("Save");
  await press("Back");
  await press("Simulator");
  await press("Start");
  await press("Back");
  await press("Settings", "tab");
  await press("Reminders: On");
  await press("Weekly practice: Off");
  await press("Save");
  await open();
  expect(system.waiting.size).toBe(8);
  expect(screen.getByRole("button", { name: /^Simulator, 1\d:\d\d, Prep/ })).toBeOnTheScreen();
  await press("Goals");
  expect(screen.getByRole("button", { name: /^600\.0 in 60 shots, Open/ })).toBeOnTheScreen();
});
