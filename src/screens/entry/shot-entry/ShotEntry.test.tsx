import { act, fireEvent, screen } from "@testing-library/react-native";
import { press } from "../../../../testing/drivers/renderApp";
import * as Haptics from "expo-haptics";
import { AccessibilityInfo } from "react-native";
import { atTheLine } from "../../../../testing/drivers/atTheLine";

const key = async (...names: (string | RegExp)[]) => {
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

  await key("0", "4");
  expect(scores()).toEqual([9.5, 10.4, 0.4]);
  expect(screen.getByText(/^0\.4 is logged, but no target gives that/)).toBeOnTheScreen();
  expect(error.mock.lastCall).toEqual(["warning"]);
});

test("every change asks about a waiting ring, and the next shot is then as keyed", async () => {
  const { scores } = await atTheLine([]);
  const asks = async (name, role, answer, question = "Go on") => {
    await press(name, role);
    expect(screen.getByText(`The 9 is not logged yet. ${question} without it?`)).toBeOnTheScreen();
    await press(answer);
  };
  await press("Sighters", "switch");
  await key("9");
  await asks("Sighters", "switch", "Go on");
  await key("9", "8", "9");
  expect(scores()).toEqual([9.8]);
  await asks("Finish", "button", "Cancel", "Finish");
  for (const name of ["Back", "Session", /^Correct a shot/]) await asks(name, "button", "Cancel");
  await asks("Plot", "tab", "Go on");
  expect(screen.queryByTestId("pending")).toBeNull();
});

const status = () => screen.getByTestId("status");
const textOf = (testID: string) => screen.getByTestId(testID);
const touchKey = (name: string, step: string, pageX = 0, pageY = 0) => {
  const touches = [{ identifier: 0, pageX, pageY }];
  const event = { nativeEvent: { touches, changedTouches: touches } };
  return act(async () => screen.getByRole("button", { name }).props[`onTouch${step}`](event));
};

test("a slide off the last key shows its hour, and logs the key first pressed on that bearing", async () => {
  const { stored } = await atTheLine([]);
  expect(status()).toHaveTextContent("Slide off the last key, towards the hit.");
  await touchKey("10", "Start");
  await touchKey("10", "End", -60, 0);
  await touchKey("4", "Start");
  await touchKey("4", "Move", 90, 0);
  expect(textOf("pending")).toHaveTextContent("10.4");
  expect(textOf("prompt")).toHaveTextContent("3 o'clock");
  await touchKey("4", "End", 90, 0);
  expect(status()).toHaveTextContent("1.4 rightCentre of 1 shot, in mm");
  await key("9");
  await touchKey("9", "Start");
  await touchKey("9", "End", 15, 15);
  expect(stored().logbook.running()!.session.shots).toMatchObject([
    { tenths: 104, position: { x: 138, y: 0 }, estimated: true },
    { tenths: 99, position: null },
  ]);
  expect(status()).not.toHaveTextContent(/Centre/);
});

test("a touch that the system takes away logs nothing, and a screen reader's click counts", async () => {
  const { scores } = await atTheLine([], { decimal: false });
  await touchKey("9", "Start");
  await touchKey("9", "Move", 40, 0);
  await touchKey("9", "Cancel");
  expect(screen.queryByTestId("pending")).toBeNull();
  fireEvent(screen.getByRole("button", { name: "8" }), "click", { nativeEvent: {} });
  expect(scores()).toEqual([8]);
});

test("the last shot can be given a direction without a slide, or none, and Undo says so", async () => {
  const { stored } = await atTheLine([9.5]);
  await press(/^Give the last shot a direction/);
  await key("6 o'clock");
  expect(stored().logbook.running()!.session.shots).toMatchObject([
    { tenths: 95, position: { x: 0, y: -363 }, estimated: true },
  ]);
  await key(/^Give the last shot a direction/, "None");
  expect(stored().logbook.running()!.session.shots[0].position).toBeNull();
  await key("Undo");
  expect(status()).toHaveTextContent("Shot 1 back to 6 o'clock");
  await key("Undo");
  expect(status()).toHaveTextContent("Shot 1: direction removed");
});

test("in Plot, one tap makes the score exact, the hit stays measured, and Undo says what it undid", async () => {
  const { stored } = await atTheLine([[0, 1.6]]);
  await press("Plot", "tab");
  await press("10.1", "radio");
  const [shot] = stored().logbook.running()!.session.shots;
  expect([shot.tenths, shot.position, shot.estimated]).toEqual([101, { x: 0, y: 213 }, undefined]);
  await key("Undo");
  expect(status()).toHaveTextContent("Shot 1 back to 10.3");
});

test("in whole rings, By numbers adds a ring or an X, and a refused shot's score goes to no other", async () => {
  const { scores } = await atTheLine(Array(9).fill(9), { decimal: false });
  await press("Plot", "tab");
  await key("Plot by numbers");
  expect(screen.queryByRole("slider", { name: "Tenth" })).toBeNull();
  await press("Inner ten", "switch");
  await key("Add X at 12 o'clock");
  expect(screen.getByRole("radio", { name: "8" })).toBeOnTheScreen();
  await key("Plot by numbers", "Add 10 at 12 o'clock");
  expect(screen.getByText("That shot was not logged.")).toBeOnTheScreen();
  expect(screen.queryByRole("radio", { name: "8" })).toBeNull();
  expect(scores()!.slice(9)).toEqual([10]);
});

test("a subtotal picks its series, until the next shot", async () => {
  await atTheLine([...Array(10).fill([2, 0]), [-9, 0]], { plannedShots: 20 });
  expect(status()).toHaveTextContent(/^0\.9 right/);
  await press(/^Series 1 alone/, "switch");
  expect(status()).toHaveTextContent("2.0 right10 shots, size 0.0 mm");
  await key("9", "9");
  expect(screen.getByRole("switch", { name: /^Series 1 alone/ })).not.toBeChecked();
});

test("the counter counts logged shots, and ten more are offered at the planned count", async () => {
  const { scores } = await atTheLine(Array(9).fill(10));
  expect(textOf("counter")).toHaveTextContent("9/10");
  expect(textOf("lastLabel")).toHaveTextContent("Shot 9");
  await key("9", "5");
  expect(textOf("average")).toHaveTextContent("Avg 9.95");
  expect(screen.getByRole("button", { name: "Undo" })).toBeOnTheScreen();
  await key("10 more shots", "8", "0");
  expect(textOf("counter")).toHaveTextContent("11/20");
  expect(scores()).toHaveLength(11);
});

test("Undo asks before it crosses into the sighters", async () => {
  const { scores } = await atTheLine([]);
  await press("Sighters", "switch");
  await key("9", "1", "9", "2");
  expect(screen.getByText("Sighters: not counted")).toBeOnTheScreen();
  await press("Sighters", "switch");
  await key("8", "8", "Undo", "Undo", "Cancel", "7", "7");
  expect(scores()).toEqual([7.7]);

  await key("Undo", "Undo");
  await act(async () => fireEvent.press(screen.getAllByRole("button", { name: "Undo" }).at(-1)!));
  expect(textOf("lastLabel")).toHaveTextContent("Sighter 1");
});

test("a message does not follow the shooter to the next screen", async () => {
  await atTheLine([9.5]);
  await key("Decimal point");
  expect(screen.getByText("Key the ring first, then the tenth.")).toBeOnTheScreen();
  await key("Finish");
  expect(screen.queryByText("Key the ring first, then the tenth.", { hidden: true })).toBeNull();
});

test("the clock shows the minutes since counting began", async () => {
  const timers = jest.spyOn(globalThis, "setInterval");
  const { backend } = await atTheLine([9.5]);
  expect(textOf("minutes")).toHaveTextContent("0 min");
  backend.clock.set(Date.now() + 42 * 60_000);
  await act(async () => timers.mock.calls.forEach(([look, ms]) => ms === 5000 && look()));
  expect(screen.getByText("42 min")).toBeOnTheScreen();
});
