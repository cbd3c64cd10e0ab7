import { screen } from "@testing-library/react-native";
import { renderPart } from "../../../testing/drivers/renderPart";
import { ShotGroup } from "./ShotGroup";
import { Circle, Path } from "react-native-svg";
import { buildSession } from "../../../testing/builders/sessionBuilders";

test("a marked shot is a true-size pellet, and one out of view sits at the edge", () => {
  const { shots } = buildSession([[20, 0], 9.4, [1, 2]]);
  renderPart(
    <ShotGroup
      discipline="rifle"
      size={200}
      span={1000}
      shots={shots}
      marked={shots.slice(-1)}
      summary="Face"
    />,
  );
  expect(screen.UNSAFE_getAllByType(Circle).at(-1)!.props).toMatchObject({
    cx: 10,
    cy: -20,
    r: 22.5,
  });
  expect(screen.UNSAFE_getAllByType(Path).map((path) => path.props.d)).toContain("M96 0h.01");
});
