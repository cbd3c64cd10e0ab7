import { buildSession } from "../../../testing/builders/sessionBuilders";
import { clockOf, groupOf, sinceSightsMoved } from "./group";

test("only plotted hits make the group", () => {
  const { shots } = buildSession([[3, 0], [0, 4], 0, 9.5, [40, 40]]);
  expect(groupOf(shots)).toEqual({ hits: 2, centre: { x: 150, y: 200 }, measured: 2, spread: 500 });
  expect(groupOf(shots.slice(2))).toBeUndefined();
});

test("an estimated position moves the centre, and not the spread", () => {
  const { shots } = buildSession([
    [3, 0],
    [0, 4],
    [-9, -1],
  ]);
  expect(groupOf([shots[0], shots[1], { ...shots[2], estimated: true }])).toEqual({
    hits: 3,
    centre: { x: -200, y: 100 },
    measured: 2,
    spread: 500,
  });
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
