import { screen } from "@testing-library/react-native";
import { renderPart } from "../../../../testing/drivers/renderPart";
import { Keypad } from "./Keypad";

test.each([
  [true, false, ["Decimal point", "0", "10"]],
  [false, false, ["Inner ten", "0", "10"]],
  [true, true, ["10", "0", "Decimal point"]],
])("decimal %s and left thumb %s give the bottom row %j", (decimal, leftThumb, row) => {
  renderPart(<Keypad decimal={decimal} leftThumb={leftThumb} keys={{ press() {}, aim() {} }} />);
  expect(
    screen
      .getAllByRole("button")
      .slice(9)
      .map((key) => key.props["aria-label"]),
  ).toEqual(row);
});
