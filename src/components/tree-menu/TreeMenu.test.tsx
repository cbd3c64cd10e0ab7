import { screen } from "@testing-library/react-native";
import { renderPart } from "../../../testing/drivers/renderPart";
import { TreeMenu } from "./TreeMenu";

test("rows show their values in brackets, and switches their state", () => {
  const onPress = () => {};
  renderPart(
    <TreeMenu
      title="App"
      items={[
        { label: "Language", value: "English", onPress },
        false,
        { label: "Scan", on: false, onPress },
      ]}
    />,
  );
  expect(screen.getByRole("button", { name: "Language: English" })).toHaveTextContent(
    "Language: [English]",
  );
  expect(screen.getByRole("switch", { name: "Scan", checked: false })).toHaveTextContent(
    "Scan: [Off]",
  );
});
