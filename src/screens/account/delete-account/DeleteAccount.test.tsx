import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { buildSession } from "../../../../testing/builders/sessionBuilders";
import { deleteElsewhere, startRunning } from "../../../../testing/drivers/accountSteps";
import { prepareApp, press, type } from "../../../../testing/drivers/renderApp";
import { SOLO_ID } from "../../../services/account/solo";
import { openHolding } from "../../../services/bringing/holding";

test("a wrong code keeps the user signed in; the right one wipes server and phone", async () => {
  const { backend, user, phone, workspace, open } = await prepareApp();
  workspace.sessions.save(buildSession([9.5], { userId: user.id }));
  const solo = openHolding(phone.platform, `${SOLO_ID}@phone`);
  solo.sessions.save(buildSession([8], { userId: SOLO_ID }));
  phone.launch().account.state.update({ offer: "settled" });
  await open();
  await press("Settings", "tab");
  await press("Delete account");
  expect(await screen.findByText(/A phone that signed itself out keeps its copy/)).toBeVisible();
  expect(screen.getByText(/^What you logged here without an account/)).toBeVisible();
  await press("Send code");
  await screen.findByLabelText("Code");
  const code = backend.codes.get(user.email)!;

  await type("Code", code === "000000" ? "111111" : "000000");
  await press("Delete for good");
  expect(await screen.findByText("That code is wrong or has expired.")).toBeVisible();
  expect(phone.launch().account.state.get().expired).toBe(false);

  await type("Code", code);
  await press("Delete for good");
  expect(await screen.findByLabelText("Email")).toBeVisible();
  expect(await screen.findByText(/^Your account is deleted, and/)).toBeVisible();
  expect(phone.disks.get(workspace.name)!.keys()).toEqual([]);
  expect(openHolding(phone.platform, solo.name).sessions.all()).toHaveLength(1);
  expect(phone.secrets.size).toBe(0);
  expect(await backend.db.selectFrom("users").selectAll().execute()).toEqual([]);
});

const askToDelete = async () => {
  await press("Settings", "tab");
  await press("Delete account");
  await press("Send code");
};

test("after a lost reply, the next call finds the account deleted and wipes the phone", async () => {
  const { backend, user, phone, workspace, open } = await prepareApp();
  await open();
  await askToDelete();
  await screen.findByLabelText("Code");
  await type("Code", backend.codes.get(user.email)!);
  phone.network.fault = "lostReply";
  await press("Delete for good");
  await screen.findByText("Needs connection");
  let answer;
  Object.assign(phone.network, { fault: undefined, delay: new Promise((go) => (answer = go)) });
  await press("Delete for good");
  answer();
  expect(await screen.findByText(/^Your account is deleted, and/)).toBeVisible();
  expect(phone.disks.get(workspace.name)!.keys()).toEqual([]);
});

test("a club's last admin is told before any code is sent", async () => {
  const { backend, open } = await prepareApp({
    before: async ({ addClub, addUser }, user) =>
      addClub({ [user.id]: "admin", [(await addUser()).id]: "athlete" }),
  });
  backend.codes.clear();
  await open();
  await askToDelete();
  expect(await screen.findByText(/^A club needs an admin/)).toBeVisible();
  expect(screen.getByText(/^You own this club/)).toBeVisible();
  expect(screen.queryByText(/^What you logged here/)).toBeNull();
  expect(backend.codes.size).toBe(0);
});

describe("a second phone that was signed out, with a running session", () => {
  const openSecondPhone = async () => {
    const app = await prepareApp();
    startRunning(app.workspace, 10.1);
    await app.user.api.signOutOthers();
    await app.workspace.sync.run();
    await deleteElsewhere(app.backend, app.user);
    await app.open();
    await screen.findByText(/never reached the server/);
    expect(screen.getByText("Sessions: 1")).toBeVisible();
    return app;
  };

  test("asks, also after a kill, and wipes on the user's word", async () => {
    const { phone, workspace, open } = await openSecondPhone();
    await open();
    await press("Delete for good");
    const dialog = within(screen.getByLabelText("This is the only copy. Delete it?"));
    await act(async () => fireEvent.press(dialog.getByRole("button", { name: "Delete for good" })));
    expect(await screen.findByText(/^Your account is deleted, and/)).toBeVisible();
    expect(phone.disks.get(workspace.name)!.keys()).toEqual([]);
  });

  test("can go on with it without an account", async () => {
    const { stored } = await openSecondPhone();
    await press("Keep without an account");
    await type("Name", "Kim");
    await press("Save");
    await screen.findByRole("button", { name: "Finish" });
    expect(stored().logbook.running()?.session.shots).toMatchObject([{ tenths: 101 }]);
  });
});
