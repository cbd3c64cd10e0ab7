import { screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { openClubApp } from "../../../../testing/drivers/openClubApp";
import { confirm } from "../../../../testing/drivers/rangeSteps";
import { prepareApp, press, settle, type } from "../../../../testing/drivers/renderApp";
import { storeSession } from "../../../../testing/builders/storeSession";

test("a solo shooter creates a club, saves again after a lost reply, and gets Today", async () => {
  const { open, phone } = await prepareApp();
  await open();
  await press("Club", "tab");
  await press("Create club");
  await type("Name", "<b>O'Neil</b>");
  await type("Lanes", "201");
  await type("Time zone", "Berlin");
  await press("Save");
  expect(await screen.findByText("Type a number from 1 to 200.")).toBeOnTheScreen();
  expect(screen.getByText("Type a time zone such as Europe/Berlin.")).toBeOnTheScreen();

  await type("Lanes", " ８");
  await type("Time zone", "europe/berlin");
  phone.network.fault = "lostReply";
  await press("Save");
  expect(await screen.findByText("Needs connection")).toBeOnTheScreen();
  phone.network.fault = undefined;
  await press("Save");
  expect(await screen.findByText("<b>O'Neil</b>")).toBeOnTheScreen();
  await press("Today", "tab");
  expect(await screen.findByText(/^No athletes yet/)).toBeOnTheScreen();
});

test("a coach leaves, is told of a wrong code, and joins again as an athlete", async () => {
  const { user } = await openClubApp("coach", "Club");
  const { inviteCode } = await user.api.getClub();
  expect(await screen.findByRole("button", { name: "Guns" })).toBeOnTheScreen();
  await confirm("Leave club");
  await settle();
  await type("Invite code", "ZZZZ ZZZZ");
  expect(screen.getByText(/coaches and admins see all your sessions and notes/)).toBeOnTheScreen();
  await press("Join");
  expect(await screen.findByText(/^No club has this invite code/)).toBeOnTheScreen();
  await type("Invite code", inviteCode!.toLowerCase());
  await press("Join");
  expect(await screen.findByText("Your role: Athlete")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Guns" })).toBeNull();
  expect(screen.queryByRole("tab", { name: "Today" })).toBeNull();
});

test("the last admin is told why they cannot leave, and manages a member", async () => {
  const { athlete } = await openClubApp("admin", "Club");
  await confirm("Leave club", /^You own this club/);
  expect(await screen.findByText(/^A club needs an admin/)).toBeOnTheScreen();
  await press("Members");
  await press(/^<b>O'Neil<\/b>, Athlete/);
  await press("Coach", "radio");
  await press("Save");
  await press(/^<b>O'Neil<\/b>, Coach/);
  await confirm("Remove");
  await waitFor(() => expect(screen.queryByText("<b>O'Neil</b>")).toBeNull());
  expect((await athlete.api.getProfile()).clubId).toBeNull();
});

test("the scoreboard shows one discipline at a time", async () => {
  await openClubApp("athlete", "Club", (backend, athlete) =>
    storeSession(backend, athlete, { type: "match", shots: 60, score: 10.3 }),
  );
  await press("Scoreboard");
  expect(await screen.findByText("1. <b>O'Neil</b>")).toBeOnTheScreen();
  expect(screen.getByText("618.0")).toBeOnTheScreen();
  expect(screen.getByText(/that members log themselves/)).toBeOnTheScreen();
  await press("Pistol", "tab");
  expect(await screen.findByText(/^No such match yet/)).toBeOnTheScreen();
});

test("a trial that was started elsewhere is refused with its reason, and billing opens on the web", async () => {
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  const { user } = await openClubApp("admin", "Club");
  await press("Plan: No plan");
  await press("Billing page");
  expect(openURL).toHaveBeenCalledWith("http://backend.internal/billing");
  await settle();
  await user.api.startTrial();
  await confirm("Start 14-day trial");
  expect(await screen.findByText("This club has already used its trial.")).toBeOnTheScreen();
  expect(await screen.findByText("Status: Trial")).toBeOnTheScreen();
});

test("the owner is marked, and is told what stepping down passes on", async () => {
  const { user, athlete } = await openClubApp("admin", "Club");
  await user.api.setMemberRole({ params: athlete, body: { role: "admin" } });
  await press("Members");
  await press(/^Shooter, Owner/);
  await press("Coach", "radio");
  await confirm("Save", /takes over\. A subscription ends/);
  expect(await screen.findByRole("button", { name: /^<b>O'Neil<\/b>, Owner/ })).toBeOnTheScreen();
  await settle();
});

test("an owner hears that the plan runs out, when to pay, and of the invoice before leaving", async () => {
  await openClubApp("admin", "Club", ({ db, now }) =>
    db
      .updateTable("clubs")
      .set({ subscribedFrom: now(), subscribedUntil: now() + 86_400_000, cancelledAt: now() })
      .execute(),
  );
  expect(await screen.findByText("Your role: Owner")).toBeOnTheScreen();
  expect(screen.getByText(/^You own this club, and its plan will not renew/)).toBeOnTheScreen();
  await press("Leave club");
  expect(screen.getByText(/^An invoice is open, and stays due.*\/billing/)).toBeOnTheScreen();
  await press("Cancel");
  await press("Plan: Active");
  expect(await screen.findByText(/^An invoice is open\./)).toBeOnTheScreen();
  expect(screen.getByText(/^Pay by: \d/)).toBeOnTheScreen();
});

test("an admin is offered no change to the owner, and an untouched sheet does not undo a demotion", async () => {
  const { backend, athlete } = await openClubApp("coach", "Club", ({ db }) =>
    db.updateTable("memberships").set({ role: "admin" }).execute(),
  );
  await press("Members");
  await press(/^Owner, Owner/);
  expect(screen.queryByRole("button", { name: /^(Remove|Save)$/ })).toBeNull();
  await press("Close");
  await press(/^<b>O'Neil<\/b>, Admin/);
  await backend.db
    .updateTable("memberships")
    .set({ role: "athlete" })
    .where("userId", "=", athlete.id)
    .execute();
  await press("Save");
  await screen.findByRole("button", { name: /^<b>O'Neil<\/b>, Athlete/ });
  await settle();
  expect((await athlete.api.getProfile()).role).toBe("athlete");
});
