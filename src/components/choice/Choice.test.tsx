import { fireEvent, screen } from "@testing-library/react-native";
import { renderPart } from "../../../testing/drivers/renderPart";
import { Choice } from "./Choice";

test("it marks the chosen value and reports another", () => {
  const onChange = jest.fn();
  renderPart(
    <Choice
      label="Scoring"
      value={false}
      onChange={onChange}
      options={[
        { value: true, label: "Decimal" },
        { value: false, label: "Whole" },
      ]}
    />,
  );
  expect(screen.getByRole("radio", { name: "Whole" })).toBeChecked();
  fireEvent.press(screen.getByRole("radio", { name: "Decimal" }));
  expect(onChange).toHaveBeenCalledWith(true);
});
