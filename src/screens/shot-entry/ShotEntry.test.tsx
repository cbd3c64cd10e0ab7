import { screen } from "@testing-library/react-native";
import { prepareApp, press } from "../../../testing/renderApp";

test("a decimal shot takes two presses and is on disk", async () => {
  const { open, stored } = await prepareApp();
  await open();
  await press("New session");
  await press("Start");
  await press("10");
  await press("4");
  expect(screen.getByTestId("total")).toHaveTextContent("10.4");
  expect(stored().logbook.running()?.session.shots).toMatchObject([
    { tenths: 104, innerTen: true },
  ]);
});
