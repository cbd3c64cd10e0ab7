import { fireEvent, screen } from "@testing-library/react-native";
import { renderPart } from "../../../testing/drivers/renderPart";
import { Card } from "./Card";

test("a card is one button, named by all that it shows", () => {
  const onPress = jest.fn();
  renderPart(
    <Card title="Match" figure="616.4" detail="Today" warning="Not synced" onPress={onPress} />,
  );
  fireEvent.press(screen.getByRole("button", { name: "Match, 616.4, Today, Not synced" }));
  expect(onPress).toHaveBeenCalledTimes(1);
});
