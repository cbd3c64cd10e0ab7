import { act, fireEvent, screen } from "@testing-library/react-native";

/** The tab view updates itself 32 ms after a switch, which has to happen inside `act`. */
export const openHomeTab = async (name: string) => {
  const tab = await screen.findByRole("tab", { name });
  await act(async () => fireEvent.press(tab));
  for (const wait of [20, 40]) await act(() => new Promise((resolve) => setTimeout(resolve, wait)));
};
