import { fireEvent, screen } from "@testing-library/react-native";
import { renderPart } from "../../../testing/drivers/renderPart";
import { TextField } from "./TextField";

test("it is labelled, reports typing and shows its error", () => {
  const onChange = jest.fn();
  renderPart(<TextField label="Name" value="" onChange={onChange} error="Fill this in." />);
  fireEvent.changeText(screen.getByLabelText("Name"), "Kim");
  expect(onChange).toHaveBeenCalledWith("Kim");
  expect(screen.getByRole("alert")).toHaveTextContent("Fill this in.");
});
