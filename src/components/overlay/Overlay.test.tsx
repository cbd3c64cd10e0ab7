import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { Overlay } from "./Overlay";

test.each(["requestClose", "accessibilityEscape"])("%s closes it", (event) => {
  const onClose = jest.fn();
  render(
    <Overlay label="Form" onClose={onClose}>
      <Text>Form</Text>
    </Overlay>,
  );
  fireEvent(screen.getByText("Form"), event);
  expect(onClose).toHaveBeenCalledTimes(1);
});
