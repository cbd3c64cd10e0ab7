import { freeHistoryStart, narrowHistory } from "./history";

test.each([
  [new Date(2026, 5, 30, 0, 0), new Date(2026, 5, 1)],
  [new Date(2026, 5, 30, 23, 59), new Date(2026, 5, 1)],
  // Clocks change within these days in much of the world.
  [new Date(2026, 3, 5, 0, 30), new Date(2026, 2, 7)],
])("at %s, free history starts at local midnight 29 days before", (now, start) =>
  expect(freeHistoryStart(now.getTime())).toBe(start.getTime()),
);

test.each([
  [null, null, ["rifle match", "rifle training", "pistol match"], 1],
  ["rifle", null, ["rifle match", "rifle training"], 0],
  [null, "training", ["rifle training"], 1],
] as const)("the filter %s %s shows %j, and counts %i older", (discipline, type, names, older) => {
  const sessions: any[] = ["rifle", "pistol"].flatMap((discipline) =>
    ["match", "training"].map((type) => ({ id: `${discipline} ${type}`, discipline, type })),
  );
  expect(
    narrowHistory(sessions, { discipline, type }, ({ id }) => id !== "pistol training"),
  ).toMatchObject({ shown: names.map((id) => ({ id })), older });
});
