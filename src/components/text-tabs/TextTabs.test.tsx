import { screen } from "@testing-library/react-native";
import { renderPart } from "../../../testing/drivers/renderPart";
import { TextTabs } from "./TextTabs";

test("a short label shows, and screen readers get the full one", () => {
  renderPart(
    <TextTabs
      tabs={[{ value: 1, label: "Settings", short: "Set" }]}
      value={1}
      onChange={() => {}}
    />,
  );
  expect(screen.getByRole("tab", { name: "Settings", selected: true })).toHaveTextContent("Set");
});
