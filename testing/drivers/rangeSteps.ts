import { act, fireEvent, screen } from "@testing-library/react-native";

/** Chooses the option at this position of a `SelectField`. */
export const select = async (label: string, position: number) => {
  const picker = await screen.findByLabelText(label);
  await act(async () => fireEvent(picker, "valueChange", String(position)));
};
