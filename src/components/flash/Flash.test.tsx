import { act, screen } from "@testing-library/react-native";
import { renderPart } from "../../../testing/drivers/renderPart";
import { Flash, flash, leaveFlashBehind } from "./Flash";

test.each([
  [100, true],
  [1000, false],
])("a message that is %i ms old as the screen changes stays: %s", (age, stays) => {
  const now = jest.spyOn(performance, "now").mockReturnValue(0);
  renderPart(<Flash />);
  act(() => flash("Saved", "success"));
  now.mockReturnValue(age);
  act(leaveFlashBehind);
  expect(screen.queryByText("Saved") !== null).toBe(stays);
  now.mockRestore();
});
