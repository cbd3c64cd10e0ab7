import { buildSession } from "../../../testing/builders/sessionBuilders";
import { clockOf, groupOf } from "./group";

test("only plotted hits make the group", () => {
  const { shots } = buildSession([[3, 0], [0, 4], 0, 9.5, [40, 40]]);
  expect(groupOf(shots)).toEqual({ hits: 2, centre: { x: 150, y: 200 }, spread: 500 });
  expect(groupOf(shots.slice(2))).toBeUndefined();
});

test.each([
  [0, 1, 12],
  [1, 0, 3],
  [0, -1, 6],
  [-1, 0, 9],
  [-1, 10, 12],
  [-5, -9, 7],
])("(%i, %i) is %i o'clock", (x, y, hour) => {
  expect(clockOf({ x, y })).toBe(hour);
});
