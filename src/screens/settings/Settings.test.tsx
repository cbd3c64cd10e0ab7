import { screen } from "@testing-library/react-native";
import { prepareApp, press } from "../../../testing/renderApp";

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
