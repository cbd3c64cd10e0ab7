import { fireEvent, screen } from "@testing-library/react-native";
import { renderPart } from "../../../../testing/drivers/renderPart";
import { Dial } from "./Dial";

test("a screen reader's swipe adjusts it within its bounds", () => {
  const onChange = jest.fn();
  renderPart(<Dial label="Ring" value={10} min={1} max={10} onChange={onChange} />);
  for (const actionName of ["increment", "decrement"]) {
    fireEvent(screen.getByRole("slider", { name: "Ring" }), "accessibilityAction", {
      nativeEvent: { actionName },
    });
  }
  expect(onChange.mock.calls).toEqual([[10], [9]]);
});
