import { at, codes, moved, PISTOL, readOf, times } from "../../../testing/builders/readBuilders";
import {
  buildSession,
  scatter,
  seededRandom,
  type ShotSpec,
} from "../../../testing/builders/sessionBuilders";
import { flaggedShots } from "./flags";
import { makeRead } from "./makeRead";

const snatched = (shots: ShotSpec[], fields = {}) => {
  const session = buildSession(shots, fields);
  return flaggedShots(session).snatch.map((shot) => session.shots.indexOf(shot) + 1);
};

describe("the flag", () => {
  test("rifle: each shot more than 2.0 below the mean", () => {
    expect(snatched([10.1, 10.1, 7.1])).toEqual([]);
    expect(snatched([10.1, 10.1, 7])).toEqual([3]);
  });

  test("pistol: two or more shots outside the ten, from 6:30 to 8:30", () => {
    const hours = [6.4, 6.6, 8.4, 8.6].map((hour) => at(hour, 12));
    expect(snatched([...hours, ...times(6, at(12, 12))], PISTOL)).toEqual([2, 3]);
    expect(snatched([at(7.5, 20), ...times(5, at(7.5, 6))], PISTOL)).toEqual([]);
  });

  test("6 o'clock and 9 o'clock are not low left", () =>
    expect(
      snatched(
        [
          [-0.5, -20],
          [-27, -0.5],
        ],
        PISTOL,
      ),
    ).toEqual([]));

  test("four of ten squarely low left are flagged among other nines", () =>
    expect(
      snatched(
        [at(7.5, 12), at(7.5, 12), at(7.5, 28), at(7.5, 12), ...times(6, at(1, 12))],
        PISTOL,
      ),
    ).toEqual([1, 2, 3, 4]));

  test("a left-hander snatches low right", () => {
    const left = { ...PISTOL, hand: "left" };
    expect(snatched(times(2, at(7.5, 20)), left)).toEqual([]);
    expect(snatched(times(2, at(4.5, 20)), left)).toEqual([1, 2]);
  });
});

describe("the warning", () => {
  test("does not blame the trigger for a group that sits low left", () => {
    const shifted = (random) => moved(scatter(random, 60, 7), (x, y) => [x - 7, y - 7]);
    expect(readOf(shifted(seededRandom(1)), PISTOL).snatchCause).toBe("offCentre");
  });

  test("nor for one that sat there until the sights were moved", () => {
    const random = seededRandom(5);
    const early = moved(scatter(random, 20, 6), (x, y) => [x - 12, y - 12]);
    const session = buildSession([...early, ...scatter(random, 40, 6)], PISTOL);
    session.shots[19].sightsMoved = true;
    expect(makeRead(session, []).snatchCause).toBe("offCentre");
  });

  test("does not blame the sights for snatches", () => {
    const read = readOf(times(10, at(12, 3), at(4, 3), at(7.5, 28), at(8, 3)), PISTOL);
    expect([read.snatchCause, codes(read.slipped).includes("offCentre")]).toEqual([
      "trigger",
      false,
    ]);
  });

  test("rifle: several wild shots do not hide one another", () =>
    expect(
      readOf(
        scatter(seededRandom(2), 60, 1.3).map((shot, index) => (index % 10 === 4 ? 7.5 : shot)),
      ).snatchCause,
    ).toBe("trigger"));
});
