import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Text, View } from "react-native";
import { Overlay } from "./Overlay";

const overlay = (label: string, { inner = null, onClose = () => {} }: any = {}) => (
  <Overlay key={label} label={label} onClose={onClose}>
    <Text>{label}</Text>
    {inner}
  </Overlay>
);

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test("on iOS, one that replaces another waits for that to be dismissed", () => {
  render(<View>{overlay("Form")}</View>);
  screen.rerender(<View>{overlay("Question")}</View>);
  expect(screen.queryByText(/Form|Question/)).toBeNull();
  act(() => jest.advanceTimersByTime(200));
  expect(screen.getByText("Question")).toBeOnTheScreen();
});

test("one inside another shows at once", () => {
  render(overlay("Form"));
  screen.rerender(overlay("Form", { inner: overlay("Question") }));
  expect(screen.getByText("Question")).toBeOnTheScreen();
});

test.each(["requestClose", "accessibilityEscape"])("%s closes it", (event) => {
  const onClose = jest.fn();
  render(overlay("Form", { onClose }));
  fireEvent(screen.getByText("Form"), event);
  expect(onClose).toHaveBeenCalledTimes(1);
});
