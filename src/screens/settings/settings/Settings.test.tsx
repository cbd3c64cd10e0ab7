import { act, fireEvent, screen } from "@testing-library/react-native";
import { prepareApp, press, settle } from "../../../../testing/drivers/renderApp";

test("changes are kept over a new launch", async () => {
  const { open } = await prepareApp();
  await open();
  await press("Settings", "tab");
  await press("Keypad thumb: Right");
  await press("Scan (beta, SIUS screens only)", "switch");
  await open();
  await press("Settings", "tab");
  expect(screen.getByRole("button", { name: "Keypad thumb: Left" })).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: /^Scan/ })).toBeChecked();
});

test("the language changes without a restart, and only it goes into the profile", async () => {
  const { open, user } = await prepareApp();
  await open();
  await press("Settings", "tab");
  await user.api.saveProfile({ body: { name: "Kim", hand: "left" } });
  await press("Language: English");
  await act(async () => fireEvent(screen.getByLabelText("Language"), "valueChange", "1"));
  expect(await screen.findByRole("button", { name: "Sprache: Deutsch" })).toBeOnTheScreen();
  await settle();
  expect(await user.api.getProfile()).toMatchObject({ language: "de", name: "Kim", hand: "left" });
});
