import { buildGoal, summarise } from "../../../testing/builders/progressBuilders";
import { standingsOf } from "./progress";

const at = (day: number, hour = 12, minute = 0) => new Date(2026, 2, day, hour, minute).getTime();
const goalOf = (fields) => buildGoal({ from: "2026-03-10", deadline: "2026-03-20", ...fields });
const shot = (count, score, fields = {}) =>
  summarise(Array(count).fill(score), { startedAt: at(15), ...fields });
const standing = (goal, sessions, now = at(16)) =>
  standingsOf([goalOf(goal)], sessions, (session: any) => session.facts, now)[0];

test("a total counts only sessions of its discipline, scoring mode and shot count", () => {
  const others = [
    shot(20, 10),
    shot(10, 10, { discipline: "pistol" }),
    shot(10, 10, { decimal: false }),
  ];
  expect(standing({ targetTenths: 950 }, others)).toMatchObject({
    status: "open",
    bestTenths: undefined,
  });
  expect(standing({ targetTenths: 950 }, [shot(10, 9.4), shot(10, 9)])).toMatchObject({
    status: "open",
    bestTenths: 940,
  });
  expect(standing({ targetTenths: 950 }, [shot(10, 9.5)]).status).toBe("achieved");
});

test.each([
  [at(9, 23, 59), "missed"],
  [at(10, 0, 0), "achieved"],
  [at(20, 23, 59), "achieved"],
  [at(21, 0, 0), "missed"],
])(
  "a session counts from the first day to the end of the deadline day (%#)",
  (startedAt, status) => {
    expect(standing({}, [shot(10, 10.9, { startedAt })], at(21, 0, 0)).status).toBe(status);
  },
);

test("a goal is open until its deadline day ends", () => {
  expect(standing({}, [], at(20, 23, 59)).status).toBe("open");
});

test("a series average just short of the target does not round up to it", () => {
  const goal = { metric: "avgSeries", shotCount: null, targetTenths: 1000 };
  const near = summarise([...Array(59).fill(10), 9.9], { startedAt: at(15) });
  expect(standing(goal, [near, shot(9, 10.9)])).toMatchObject({ status: "open", bestTenths: 999 });
});

test("shots below 7 are an upper limit, and 7.0 is not below 7", () => {
  const goal = { metric: "below7Count", shotCount: null, targetTenths: 10 };
  const withLows = (lows) =>
    summarise([...Array(10).fill(7), ...Array(lows).fill(6.9)], { startedAt: at(15) });
  expect(standing(goal, [withLows(3), withLows(2)])).toMatchObject({
    status: "open",
    bestTenths: 20,
  });
  expect(standing(goal, [withLows(1)]).status).toBe("achieved");
});

test("open goals come first, the most urgent on top", () => {
  const days = ["11", "25", "12", "18"];
  const goals = days.map((day) => goalOf({ id: day, deadline: `2026-03-${day}` }));
  const order = standingsOf(goals, [], jest.fn(), at(16)).map(({ goal }) => goal.id);
  expect(order).toEqual(["18", "25", "12", "11"]);
});
