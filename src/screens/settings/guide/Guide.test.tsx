import { screen } from "@testing-library/react-native";
import { prepareApp, press } from "../../../../testing/drivers/renderApp";

test("the guide opens from Settings without a connection", async () => {
  const { open, phone } = await prepareApp();
  phone.network.fault = "offline";
  await open();
  await press("Settings", "tab");
  await press("Guide");
  await press("Glossary");
  expect(screen.getByText(/^Sighter: a practice shot/)).toBeOnTheScreen();
});
