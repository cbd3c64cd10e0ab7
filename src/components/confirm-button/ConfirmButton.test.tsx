import { fireEvent, screen } from "@testing-library/react-native";
import { renderPart } from "../../../testing/drivers/renderPart";
import { ConfirmButton } from "./ConfirmButton";

test("it acts only after the question is answered", () => {
  const onPress = jest.fn();
  renderPart(<ConfirmButton label="Delete" question="Really?" onPress={onPress} />);
  const pressLast = (name) => fireEvent.press(screen.getAllByRole("button", { name }).at(-1)!);
  pressLast("Delete");
  pressLast("Cancel");
  expect(onPress).not.toHaveBeenCalled();
  pressLast("Delete");
  pressLast("Delete");
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Really?")).toBeNull();
});
