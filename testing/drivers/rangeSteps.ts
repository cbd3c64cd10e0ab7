import { act, fireEvent, screen } from "@testing-library/react-native";
import * as ExpoNetwork from "expo-network";
import { press, settle } from "./renderApp";

/** Chooses the option at this position of a `SelectField`. */
export const select = async (label: string, position: number) => {
  const picker = await screen.findByLabelText(label);
  await act(async () => fireEvent(picker, "valueChange", String(position)));
};

/** Presses a button that asks first, and agrees. With a `question`, that is what it must ask. */
export const confirm = async (label: string, question?: RegExp) => {
  await press(label);
  await screen.findByRole("button", { name: "Cancel" });
  if (question) screen.getByText(question);
  const answer = screen.getAllByRole("button", { name: label }).at(-1)!;
  await act(async () => fireEvent.press(answer));
};

/** Holds the phone's calls back until the function that it gives is called. */
export const holdCalls = ({ network }) => {
  let release!: () => void;
  network.delay = new Promise<void>((resolve) => (release = resolve));
  return () => act(async () => release());
};

/** The phone joins a network. */
export const reconnect = async ({ network }) => {
  network.fault = undefined;
  await act(async () => (ExpoNetwork as any).reportNetwork(true));
  await settle();
};
