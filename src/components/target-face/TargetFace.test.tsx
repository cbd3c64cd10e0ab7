import { screen } from "@testing-library/react-native";
import { renderPart } from "../../../testing/drivers/renderPart";
import { TargetFace } from "./TargetFace";
import { Circle } from "react-native-svg";

test.each([
  ["rifle", [30.5, 45.5, 40.5, 35.5, 30.5, 25.5, 20.5, 15.5, 10.5, 5.5, 0.5, 0.5]],
  ["pistol", [59.5, 155.5, 139.5, 123.5, 107.5, 91.5, 75.5, 59.5, 43.5, 27.5, 11.5, 5]],
] as const)(
  "the %s face has the black, the rings and the centre at their diameters",
  (discipline, millimetres) => {
    // One point is one hundredth of a millimetre at this size.
    renderPart(<TargetFace discipline={discipline} size={16_000} span={8000} />);
    expect(screen.UNSAFE_getAllByType(Circle).map((circle) => circle.props.r / 50)).toEqual(
      millimetres,
    );
  },
);
