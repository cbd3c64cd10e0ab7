import fc from "fast-check";
import { summarise } from "../../../testing/builders/progressBuilders";
import { badgesOf } from "./badges";
import { personalBestsOf } from "./bests";
import { streakOf } from "./streak";

// 2 March 2026 is a Monday, and the clocks of Europe and America change within that month.
const day = (offset: number, hour = 12, minute = 0) =>
  new Date(2026, 2, 2 + offset, hour, minute).getTime();
const on = (...instants: number[]) => instants.map((startedAt) => ({ startedAt }));
const times = (count: number, score: number) => Array(count).fill(score);
const badges = (sessions) => badgesOf(sessions, (session: any) => session.facts, []);

describe("the week streak", () => {
  test("takes weeks from Monday in local time", () => {
    expect(streakOf(on(day(0, 0, 0), day(6, 23, 59)), day(6)).current).toBe(1);
    expect(streakOf(on(day(6, 23, 59), day(7, 0, 0)), day(7)).current).toBe(2);
  });

  test("is not broken by the week under way", () => {
    const sessions = on(day(0), day(7));
    expect(streakOf(sessions, day(20, 23, 59))).toEqual({ current: 2, longest: 2 });
    expect(streakOf(sessions, day(21, 0, 0))).toEqual({ current: 0, longest: 2 });
  });

  test("is the longest run of weeks, over a year of sessions in any order", () => {
    fc.assert(
      fc.property(fc.array(fc.nat(370), { maxLength: 60, size: "max" }), (days) => {
        const year = Array.from({ length: 53 }, (_, week) =>
          days.some((offset) => Math.floor(offset / 7) === week) ? "x" : " ",
        );
        const runs = year.join("").split(" ");
        expect(streakOf(on(...days.map((offset) => day(offset))), day(370)).longest).toBe(
          Math.max(...runs.map((run) => run.length)),
        );
      }),
    );
  });
});

describe("badges", () => {
  test("are dated by the session that earns them", () => {
    const one = summarise(times(60, 6.9));
    const daily = Array.from({ length: 170 }, (_, offset) => ({ ...one, startedAt: day(offset) }));
    expect(badges(daily.reverse())).toEqual({
      firstSession: day(0),
      sessions10: day(9),
      sessions50: day(49),
      sessions100: day(99),
      shots1000: day(16),
      shots10000: day(166),
      streak4: day(21),
      streak12: day(77),
    });
  });

  test.each([
    [
      "firstMatch",
      summarise(times(60, 5), { type: "match" }),
      summarise(times(59, 5), { type: "match" }),
    ],
    ["perfectShot", summarise([10.9]), summarise([10.8])],
    [
      "series100",
      summarise(times(10, 10), { decimal: false }),
      summarise([9, ...times(10, 10)], { decimal: false }),
    ],
    ["noneBelow7", summarise(times(60, 7)), summarise([...times(59, 7), 6.9])],
  ])("%s is earned, and not by a near miss", (code, earning, nearMiss) => {
    expect(badges([earning])[code]).toBe(earning.startedAt);
    expect(badges([nearMiss])[code]).toBeUndefined();
  });
});

test("a personal best is kept for each event, and inner tens break a tie", () => {
  const whole = { discipline: "pistol", decimal: false };
  const bests = [
    summarise(times(20, 5)),
    summarise(times(10, 10.1)),
    { ...summarise(times(10, 10), whole), innerTens: 3 },
    summarise(times(10, 9), { type: "match" }),
    summarise(times(10, 8), { decimal: false }),
  ];
  const beaten = [summarise(times(10, 10)), summarise(times(10, 10), whole)];
  expect(personalBestsOf([...beaten, ...bests])).toEqual(bests);
});
