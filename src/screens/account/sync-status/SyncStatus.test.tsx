import { act, fireEvent, screen } from "@testing-library/react-native";
import * as network from "expo-network";
import { buildSession } from "../../../../testing/builders/sessionBuilders";
import { prepareApp, prepareNewPhone, press, type } from "../../../../testing/drivers/renderApp";

const openWithUnsynced = async (fault) => {
  const app = await prepareApp();
  app.workspace.sessions.save(buildSession([9.5], { userId: app.user.id }));
  app.phone.network.fault = fault;
  await app.open();
  await press("Settings", "tab");
  return app;
};

test("offline, the status says what waits, and reconnecting sends it", async () => {
  const { phone, user } = await openWithUnsynced("offline");
  await press(/^Sync: \d changes? to send/);
  expect(await screen.findByText("Needs connection")).toBeVisible();
  expect(screen.getByText("Sessions to send: 1")).toBeVisible();

  phone.network.fault = undefined;
  act(() => (network as any).reportNetwork(true));
  expect(await screen.findByText("Status: Up to date")).toBeVisible();
  expect((await user.api.listSessions({ query: {} })).items).toHaveLength(1);
});

test("the email is shown in its own script, and a plain address as unencrypted", async () => {
  const { backend, phone, open } = await prepareNewPhone();
  await phone.signIn((await backend.addUser("Kim", "kim@xn--mller-kva.de")).email);
  await open();
  await press("Settings", "tab");
  await press(/^Sync: /);
  expect(await screen.findByText("Email: kim@müller.de")).toBeVisible();
  expect(screen.getByText("Server: http://backend.internal, unencrypted")).toBeVisible();
});

test("a refused session says why, and Sync now sends it again", async () => {
  const { phone } = await openWithUnsynced((call) =>
    call.startsWith("PUT /sessions") ? { status: 409, code: "accountFull" } : undefined,
  );
  await press(/^Sync: 1 change to send/);
  expect(await screen.findByText(/The server refused 1 change/)).toBeVisible();
  expect(screen.getByText("This account has used all its storage on the server.")).toBeVisible();
  phone.network.fault = undefined;
  await press("Sync now");
  expect(await screen.findByText("Status: Up to date")).toBeVisible();
});

test("after a 401, signing in again sends what waited", async () => {
  const { phone, backend, user } = await openWithUnsynced({ status: 401, code: "signedOut" });
  await press("Sync: Sign in again");
  phone.network.fault = undefined;
  await press("Sign in again");
  await press("Send code");
  await screen.findByLabelText("Code");
  await type("Code", backend.codes.get(user.email)!);
  await press("Sign in");
  expect(await screen.findByText("Status: Up to date")).toBeVisible();
});

test("signing out warns of unsynced sessions, and keeps them", async () => {
  const { phone, user } = await openWithUnsynced("offline");
  await press("Sign out");
  expect(screen.getByText(/^1 session is not synced/)).toBeVisible();
  await act(async () =>
    fireEvent.press(screen.getAllByRole("button", { name: "Sign out" }).at(-1)!),
  );
  expect(await screen.findByLabelText("Email")).toBeVisible();

  phone.network.fault = undefined;
  expect((await phone.signIn(user.email)).workspace()!.sessions.all()).toHaveLength(1);
});

test("a session whose two versions do not fit together is asked about, and both can stay", async () => {
  const { workspace, user, open } = await prepareApp();
  const session = buildSession([9.5, 9], { userId: user.id });
  workspace.sessions.put(session, { mark: "synced", editedAt: 1 });
  workspace.sessions.save({ ...session, shots: session.shots.slice(0, 1) });
  const record = { ...session, shots: session.shots.slice(1) };
  const edits = { "*": 1, [session.shots[0].id]: 2 };
  await user.api.putSession({ params: { id: record.id }, body: { editedAt: 2, edits, record } });
  await open();
  await press("Choose a version");
  expect(await screen.findByText("Rifle training · 9.5")).toBeVisible();
  expect(screen.getByText("Rifle training · 9.0")).toBeVisible();
  await press("Keep both");
  expect(await screen.findByText("Status: Up to date")).toBeVisible();
  expect((await user.api.listSessions({ query: {} })).items).toHaveLength(2);
});
