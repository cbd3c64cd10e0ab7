import { screen } from "@testing-library/react-native";
import { prepareNewPhone, press, settle, type } from "../../../../testing/drivers/renderApp";

const openSignIn = async () => {
  const app = await prepareNewPhone();
  await app.open();
  await type("Email", "Kim@example.org ");
  return app;
};

test.each([
  ["offline", "Needs connection"],
  [{ status: 503, code: "mailFailed" }, /could not send the email/],
  ["timeout", "The server did not answer in 15 seconds. Try again."],
] as const)("the button waits, and %j then says: %s", async (fault, message) => {
  const { phone } = await openSignIn();
  let answer;
  Object.assign(phone.network, { fault, delay: new Promise((resolve) => (answer = resolve)) });
  await press("Send code");
  await settle();
  expect(screen.getByRole("button", { name: "Send code" })).toBeBusy();
  answer();
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("Kim@example.org ");
});

test("a wrong code shows inline, and the right one leads to the profile with the token in the vault only", async () => {
  const { backend, phone } = await openSignIn();
  await press("Send code");
  await screen.findByLabelText("Code");
  const code = backend.codes.get("kim@example.org")!;
  await type("Code", code === "000000" ? "111111" : "000000");
  await press("Sign in");
  expect(await screen.findByText("That code is wrong or has expired.")).toBeOnTheScreen();
  await type("Code", code);
  await press("Sign in");
  expect(await screen.findByLabelText("Name")).toBeOnTheScreen();
  const { token } = JSON.parse(phone.secrets.get("token")!);
  expect(
    [...phone.disks.values()].flatMap((disk) => [...disk.values.values()]).join(),
  ).not.toContain(token);
});

test("the code step outlasts a kill, New code sends one, and Back keeps the email", async () => {
  const { backend, phone, open } = await openSignIn();
  await press("Send code");
  await screen.findByLabelText("Code");
  await open();
  expect(screen.getByText("We sent a code to kim@example.org.")).toBeOnTheScreen();
  backend.codes.clear();
  await press("New code");
  expect(await screen.findByText("A new code is on its way.")).toBeOnTheScreen();
  expect([...backend.codes.keys()]).toEqual(["kim@example.org"]);
  await press("Back");
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("kim@example.org");
  expect(phone.launch().account.awaitsCode()).toBe(false);
});

test("a launch after the code has expired starts from the same email", async () => {
  const { backend, open } = await openSignIn();
  await press("Send code");
  await screen.findByLabelText("Code");
  backend.clock.offset = 10 * 60_000;
  await open();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("kim@example.org");
});

test("plain HTTP is shown as unencrypted, and refused with the reason for a public server", async () => {
  const { phone } = await openSignIn();
  expect(screen.getByText(/^Unencrypted/)).toBeOnTheScreen();
  await press(/^Server/);
  await type("Server", "http://shots.example.org");
  await press("Send code");
  expect(await screen.findByText(/only for a server on your own network/)).toBeOnTheScreen();
  expect(phone.network.calls).toEqual([]);
  await type("Server", "shots.example.org");
  expect(screen.queryByText(/unencrypted/i)).toBeNull();
});

test("with no account the app opens, calls no server, and asks to sign in for the rest", async () => {
  const { phone, open } = await openSignIn();
  await press("Log without an account");
  await type("Name", "Kim");
  await press("Save");
  await screen.findByRole("button", { name: "New session" });
  await open();
  await press("History", "tab");
  await press("Settings", "tab");
  expect(screen.getByText(/your sessions are on this phone only/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^(Sync|Sign out|Delete account)/ })).toBeNull();
  for (const tab of ["Stats", "Book", "Club"]) {
    await press(tab, "tab");
    expect(screen.getByText(/needs? an account\.$/)).toBeOnTheScreen();
  }
  expect(phone.network.calls).toEqual([]);

  await press("Sign in");
  await type("Email", "kim@example.org");
  await press("Send code");
  await screen.findByLabelText("Code");
  await open();
  expect(screen.getByLabelText("Code")).toBeOnTheScreen();
});

test("after a stranger's five requests, the owner is led to the codes in their inbox", async () => {
  const { backend } = await openSignIn();
  const { api } = await backend.addUser("Stranger");
  for (let count = 0; count < 5; count++)
    await api.requestCode({ body: { email: "kim@example.org" } });
  await press("Send code");
  await screen.findByText(/no new one was sent/);
  await type("Code", backend.codes.get("kim@example.org")!);
  await press("Sign in");
  expect(await screen.findByLabelText("Name")).toBeOnTheScreen();
});
