import { buildSession } from "../../../testing/builders/sessionBuilders";
import { hitsInView } from "./hitsInView";

const rangesOf = (picked?: number, movedAfter?: number) => {
  const shots = buildSession(Array(14).fill(9)).shots.map((shot, index) => ({
    ...shot,
    id: index + 1,
    ...(index + 1 === movedAfter && { sightsMoved: true as const }),
  }));
  return Object.fromEntries(
    Object.entries(hitsInView(shots, picked)).map(([name, some]) => [
      name,
      some.length > 0 ? `${some[0].id}-${some.at(-1)!.id}` : "",
    ]),
  );
};

test.each([
  ["the current series is bright", undefined, undefined, "11-14", "1-10", "14-14", "5-14"],
  ["a picked series stands alone", 0, 5, "1-10", "", "", "1-10"],
  ["moving the sights restarts the centre", undefined, 12, "13-14", "1-12", "14-14", "13-14"],
  ["an earlier move leaves the series bright", undefined, 5, "11-14", "1-10", "14-14", "6-14"],
  ["sights just moved have no group yet", undefined, 14, "", "1-14", "", ""],
])("%s", (_, picked, movedAfter, shots, dimmed, marked, centredOn) => {
  expect(rangesOf(picked, movedAfter)).toEqual({ shots, dimmed, marked, centredOn });
});

test.each([3, 23])("after %i shots, the last three are bright", (count) =>
  expect(hitsInView(buildSession(Array(count).fill(9)).shots).shots).toHaveLength(3),
);
