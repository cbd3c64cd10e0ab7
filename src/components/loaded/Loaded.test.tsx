import { fireEvent, screen } from "@testing-library/react-native";
import { renderPart } from "../../../testing/drivers/renderPart";
import { Loaded } from "./Loaded";
import { AppText } from "../app-text/AppText";

const show = (remote) =>
  renderPart(<Loaded remote={remote}>{(data: string) => <AppText>{data}</AppText>}</Loaded>);

test("it says that it is loading", () => {
  show({});
  expect(screen.getByText("Loading…")).toBeOnTheScreen();
});

test("an error comes with Retry, and keeps what was loaded", () => {
  const retry = jest.fn();
  show({ data: "Lane 3", error: "Needs connection", retry });
  fireEvent.press(screen.getByRole("button", { name: "Retry" }));
  expect(retry).toHaveBeenCalledTimes(1);
  expect(screen.getByText("Lane 3")).toBeOnTheScreen();
});
