import { fireEvent, screen } from "@testing-library/react-native";
import { renderPart } from "../../../testing/drivers/renderPart";
import { SelectField } from "./SelectField";

test("it hands back the option's own value", () => {
  const onChange = jest.fn();
  renderPart(
    <SelectField
      label="Gun"
      value="a"
      onChange={onChange}
      options={[
        { value: null, label: "None" },
        { value: "a", label: "A" },
      ]}
    />,
  );
  fireEvent(screen.getByLabelText("Gun"), "valueChange", "0");
  expect(onChange).toHaveBeenCalledWith(null);
});
