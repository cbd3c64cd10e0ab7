import { render, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { AlertText } from "./AlertText";

test("each message is announced once, however often it is drawn", () => {
  const announced = jest.spyOn(AccessibilityInfo, "announceForAccessibility").mockClear();
  render(<AlertText message="Needs connection" />);
  screen.rerender(<AlertText message="Needs connection" tone="caution" />);
  screen.rerender(<AlertText message="Fill this in." />);
  expect(announced.mock.calls).toEqual([["Needs connection"], ["Fill this in."]]);
});
