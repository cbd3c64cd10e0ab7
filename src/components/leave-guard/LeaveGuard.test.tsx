import { fireEvent, screen } from "@testing-library/react-native";
import { renderPart } from "../../../testing/drivers/renderPart";
import { LeaveGuard } from "./LeaveGuard";
import { Screen } from "../screen/Screen";

test("going back asks first, and leaves once confirmed", () => {
  renderPart(
    <Screen title="Form">
      <LeaveGuard when />
    </Screen>,
  );
  fireEvent.press(screen.getByRole("button", { name: "Back" }));
  expect(screen.getByText("Form")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("button", { name: "Leave" }));
  expect(screen.queryByText("Form")).toBeNull();
});
