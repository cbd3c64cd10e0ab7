import { fireEvent, screen } from "@testing-library/react-native";
import { renderPart } from "../../../testing/drivers/renderPart";
import { Button } from "./Button";

test.each([
  [{}, 1],
  [{ busy: true }, 0],
  [{ disabled: true }, 0],
])("with %j a press acts %i times", (state, times) => {
  const onPress = jest.fn();
  renderPart(<Button label="Save" onPress={onPress} {...state} />);
  fireEvent.press(screen.getByRole("button", { name: "Save" }));
  expect(onPress).toHaveBeenCalledTimes(times);
});

test("a toggle is a switch with a state", () => {
  renderPart(<Button label="Sighters" on onPress={() => {}} />);
  expect(screen.getByRole("switch", { name: "Sighters" })).toBeChecked();
});
