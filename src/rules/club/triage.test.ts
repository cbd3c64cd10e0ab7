import fc from "fast-check";
import { activeSinceOf, triage } from "./triage";

const NOW = Date.parse("2027-03-30T22:30:00Z");
const athlete = (name: string, totals: number[], startedAt = NOW) => ({
  userId: name,
  name,
  sessions: totals.map((totalTenths) => ({
    discipline: "rifle" as const,
    decimal: true,
    startedAt,
    shotCount: 10,
    totalTenths,
  })),
});

test("the last session is held against at most five earlier ones", () => {
  const [{ reason }] = triage(
    [athlete("A", [950, 1000, 1010, 990, 1020, 980, 100])],
    activeSinceOf(NOW, "UTC"),
  );
  expect(reason).toEqual({
    code: "down",
    discipline: "rifle",
    change: -0.5,
    comparedWith: 5,
    mixed: false,
  });
});

test("a change of exactly 0.005 a shot is rounded away from zero", () => {
  const [{ reason }] = triage([athlete("A", [1001, 1000, 1001])], activeSinceOf(NOW, "UTC"));
  expect(reason).toMatchObject({ code: "up", change: 0.01 });
});

test.each([
  ["Europe/Berlin", "2027-03-17T22:59:59Z", "inactive"],
  ["Europe/Berlin", "2027-03-17T23:00:00Z", "first"],
  ["America/New_York", "2027-03-17T22:59:59Z", "first"],
])("in %s, across daylight saving, a session at %s counts as %s", (zone, at, code) => {
  expect(
    triage([athlete("A", [1000], Date.parse(at))], activeSinceOf(NOW, zone))[0].reason.code,
  ).toBe(code);
});

test("everyone is listed once: by falling absolute change, then first sessions, then the inactive", () => {
  const history = fc.tuple(fc.array(fc.nat(1090), { maxLength: 7 }), fc.nat(20));
  fc.assert(
    fc.property(fc.array(history), (histories) => {
      const athletes = histories.map(([totals, days], at) =>
        athlete(`${at}`, totals, NOW - days * 86_400_000),
      );
      const ranked = triage(athletes, activeSinceOf(NOW, "UTC"));
      expect(ranked.map(({ name }) => name).sort()).toEqual(
        athletes.map(({ name }) => name).sort(),
      );
      expect(ranked.map(({ reason }) => `${reason.code} `).join("")).toMatch(
        /^((up|down|level) )*(first )*(inactive )*$/,
      );
      const sizes = ranked.flatMap(({ reason }) =>
        "change" in reason ? [Math.abs(reason.change)] : [],
      );
      expect(sizes).toEqual([...sizes].sort((a, b) => b - a));
    }),
  );
});
