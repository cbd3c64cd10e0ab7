import { buildSession } from "../../../testing/builders/sessionBuilders";
import { clockOf, sinceSightsMoved, spreadOf } from "./group";

test("only plotted hits make the spread", () => {
  const { shots } = buildSession([[3, 0], [0, 4], 0, 9.5, [40, 40], [-9, -1]]);
  shots[5].estimated = true;
  expect([spreadOf(shots), spreadOf(shots.slice(1))]).toEqual([500, undefined]);
});

test("the spread is rounded to a hundredth of a millimetre, and one hole has none", () => {
  const spreadTo = (x, y) =>
    spreadOf(
      buildSession([
        [0, 0],
        [x, y],
      ]).shots,
    );
  expect([spreadTo(2, 2), spreadTo(0, 0)]).toEqual([283, 0]);
});

test.each([
  [[], [0, 1, 2, 3]],
  [[0, 2], [3]],
  [[3], []],
])("with the sights moved after shots %j, the group is of shots %j", (moved, since) => {
  const shots = buildSession([9, 9, 9, 9]).shots.map((shot, id) => ({
    ...shot,
    id,
    ...(moved.includes(id) && { sightsMoved: true as const }),
  }));
  expect(sinceSightsMoved(shots).map(({ id }) => id)).toEqual(since);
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
