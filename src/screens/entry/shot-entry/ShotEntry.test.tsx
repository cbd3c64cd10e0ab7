import { screen } from "@testing-library/react-native";
import { press } from "../../../../testing/drivers/renderApp";
import * as Haptics from "expo-haptics";
import { AccessibilityInfo } from "react-native";
import { atTheLine } from "../../../../testing/drivers/atTheLine";

const key = async (...names: string[]) => {
  for (const name of names) await press(name);
};

test("a shot is stored, shown and announced once, and each outcome has its own haptic", async () => {
  const { scores } = await atTheLine([9.5]);
  const announced = jest.spyOn(AccessibilityInfo, "announceForAccessibility").mockClear();
  const impact = jest.spyOn(Haptics, "impactAsync");
  const error = jest.spyOn(Haptics, "notificationAsync");
  await key("10", "4", "Decimal point");
  expect(scores()).toEqual([9.5, 10.4]);
  expect(screen.getByTestId("total")).toHaveTextContent("19.9");
  expect(announced.mock.calls).toEqual([
    ["Shot 2: 10.4. Total 19.9."],
    ["Key the ring first, then the tenth."],
  ]);
  expect(impact.mock.calls).toEqual([["light"], ["heavy"]]);
  expect(error.mock.calls).toEqual([["error"]]);
});

test("Finish asks about a pending ring", async () => {
  await atTheLine([9.5]);
  await key("9", "Finish");
  expect(screen.getByText("The 9 is not logged yet. Finish without it?")).toBeOnTheScreen();
});

test("a shot from another mode drops the pending ring", async () => {
  const { scores } = await atTheLine([]);
  await key("9");
  await press("Plot", "tab");
  await key("Miss");
  await press("Keypad", "tab");
  await key("8", "4");
  expect(scores()).toEqual([0, 8.4]);
});
