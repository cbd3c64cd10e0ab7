import { render, screen } from "@testing-library/react-native";
import { press, settle, type } from "../../../../testing/drivers/renderApp";
import { startBackend } from "../../../../testing/drivers/testBackend";
import { createPhone } from "../../../../testing/drivers/testPhone";
import { App } from "../../../app/App";

const openSignIn = async () => {
  const backend = await startBackend();
  const phone = createPhone(backend);
  render(<App platform={phone.platform} />);
  await type("Email", "Kim@example.org ");
  return { backend, phone };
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
