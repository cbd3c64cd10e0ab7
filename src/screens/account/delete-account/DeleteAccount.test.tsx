import { screen } from "@testing-library/react-native";
import { buildSession } from "../../../../testing/builders/sessionBuilders";
import { prepareApp, press, type } from "../../../../testing/drivers/renderApp";

test("a wrong code keeps the user signed in; the right one wipes server and phone", async () => {
  const { backend, user, phone, workspace, open } = await prepareApp();
  workspace.sessions.save(buildSession([9.5], { userId: user.id }));
  await open();
  await press("Settings", "tab");
  await press("Delete account");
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
  expect(await screen.findByText("Your account is deleted.")).toBeVisible();
  expect(phone.disks.get(workspace.name)!.keys()).toEqual([]);
  expect(phone.secrets.size).toBe(0);
  expect(await backend.db.selectFrom("users").selectAll().execute()).toEqual([]);
});
