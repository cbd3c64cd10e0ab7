import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderPart } from "../../../testing/drivers/renderPart";
import { DateTimeField } from "./DateTimeField";
import Picker from "react-native-modal-datetime-picker";

test.each([
  ["date", "2027-01-06", "2027-03-28"],
  ["time", "09:05", "18:30"],
] as const)("the native %s picker opens at %s and gives %s", (mode, value, picked) => {
  const onChange = jest.fn();
  renderPart(<DateTimeField label="When" mode={mode} value={value} onChange={onChange} />);
  fireEvent.press(screen.getByRole("button", { name: "When" }));
  const { date, locale, onConfirm } = screen.UNSAFE_getByType(Picker).props;
  expect(mode === "date" ? date.getDate() : date.getHours()).toBe(mode === "date" ? 6 : 9);
  expect(locale).toBe("en-GB");
  act(() => onConfirm(new Date(2027, 2, 28, 18, 30)));
  expect(onChange).toHaveBeenCalledWith(picked);
});
