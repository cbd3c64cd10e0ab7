import { screen } from "@testing-library/react-native";
import { buildSession } from "../../../../testing/builders/sessionBuilders";
import { goSolo, signInAt } from "../../../../testing/drivers/accountSteps";
import {
  prepareApp,
  prepareNewPhone,
  press,
  settle,
  type,
} from "../../../../testing/drivers/renderApp";

const prepareSolo = async () => {
  const app = await prepareNewPhone();
  const services = app.phone.launch();
  const { sessions, userId } = await goSolo(services);
  for (const day of [5, 20])
    sessions.save(buildSession([9.5], { userId, startedAt: new Date(2026, 2, day, 18).getTime() }));
  const onServer = () => app.backend.db.selectFrom("sessions").select("id").execute();
  return { ...app, services, onServer };
};

test("a sign-in offers the phone's sessions; declined, Settings keeps the offer", async () => {
  const { backend, open, onServer } = await prepareSolo();
  await open();
  await press("Settings", "tab");
  await press("Sign in");
  await type("Email", "kim@example.org");
  await press("Send code");
  await screen.findByLabelText("Code");
  await type("Code", backend.codes.get("kim@example.org")!);
  await press("Sign in");
  expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Kim");
  await press("Save");

  expect(await screen.findByText("Sessions: 2")).toBeVisible();
  expect(screen.getByText("Date: 5 Mar 2026 – 20 Mar 2026")).toBeVisible();
  expect(screen.getByText("Server: http://backend.internal, unencrypted")).toBeVisible();
  await press("Not now");
  await open();
  expect(await onServer()).toEqual([]);

  await press("Settings", "tab");
  await press("Bring sessions");
  await screen.findByText("Sessions: 2");
  await press("Bring them");
  await press("Settings", "tab");
  await screen.findByRole("button", { name: "Sync: Up to date" });
  expect(await onServer()).toHaveLength(2);
  expect(screen.queryByRole("button", { name: "Bring sessions" })).toBeNull();
});

test("a move that a kill cut short goes on unasked", async () => {
  const { backend, services, open, onServer } = await prepareSolo();
  await signInAt(services, backend, (await backend.addUser()).email);
  services.account.state.update({ offer: "accepted" });
  await open();
  await screen.findByRole("button", { name: "New session" });
  await settle();
  expect(await onServer()).toHaveLength(2);
});

test("a moved server that has everything asks nothing", async () => {
  const { backend, user, workspace, open, stored } = await prepareApp();
  workspace.sessions.save(buildSession([9.5], { userId: user.id }));
  await open();
  await press("Settings", "tab");
  await press("Server: http://backend.internal, unencrypted");
  await press("Server: http://backend.internal, unencrypted");
  await type("Server", "moved.example.org");
  await press("Send code");
  await screen.findByLabelText("Code");
  await type("Code", backend.codes.get(user.email)!);
  await press("Sign in");
  await screen.findByRole("button", { name: /^Rifle training, 9\.5/ });
  expect(stored().name).toContain("moved.example.org");
});
