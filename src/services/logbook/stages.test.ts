import { started } from "../../../testing/drivers/testLogbook";
import { countingSince } from "../../rules/session/running";

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

const atTheLine = (plan = {}) => {
  const phone = started(plan);
  const { logbook, add, clock } = phone;
  return {
    ...phone,
    fire: (stage, ...shots) => (logbook.setStage(stage), shots.forEach((shot) => add(shot))),
    stage: () => logbook.running()!.stage,
    /** What the clock on Shot entry shows, if it runs. */
    elapsed: () => {
      const since = countingSince(logbook.running()!);
      return since && clock.time - since;
    },
  };
};

describe("the debrief", () => {
  test("needs a counted shot, and stays while it is filled in or a shot is changed", () => {
    const { logbook, fire, stage, id } = atTheLine({ type: "match" });
    fire("sighting", 9);
    expect(logbook.setStage("debrief")).toEqual({ fault: "needsAShot" });
    fire("shooting", 9);
    logbook.setStage("debrief");
    logbook.debrief({ feeling: 4 });
    logbook.markSights(id);
    expect(stage()).toBe("debrief");
  });

  test.each(["sighting", "shooting"])(
    "leads back to %s, though each button is tapped twice",
    (from) => {
      const { logbook, add, fire, stage } = atTheLine();
      add(9);
      for (const next of [from, "debrief", "debrief"]) fire(next);
      logbook.leaveDebrief();
      logbook.leaveDebrief();
      expect(stage()).toBe(from);
    },
  );

  test("leads back to the counted shots where training has become a match meanwhile", () => {
    const { logbook, add, fire, stage, id } = atTheLine();
    add(9);
    for (const next of ["sighting", "debrief"]) fire(next);
    logbook.edit(id, { type: "match" });
    logbook.leaveDebrief();
    expect(stage()).toBe("shooting");
  });
});

describe("sighting", () => {
  test("goes on through a note, and where earlier shots and sighters change sides", () => {
    const { logbook, fire, stage, id } = atTheLine();
    fire("sighting", 1, 2);
    fire("shooting", 3);
    fire("sighting", 4);
    logbook.edit(id, { note: "Cold" });
    logbook.moveCountStart(id, { list: "sighters", index: 1 });
    logbook.moveCountStart(id, { list: "shots", index: 0 });
    expect(stage()).toBe("sighting");
  });

  test("ends in a match once Corrections adds a counted shot", () => {
    const { logbook, fire, stage, id } = atTheLine({ type: "match" });
    fire("sighting", 9);
    const insert = [{ source: "keypad" as const, tenths: 90 }];
    logbook.change(id, { list: "shots", index: 0, remove: 0, insert });
    expect(stage()).toBe("shooting");
  });

  test("may fill the plan to its last shot, and the sighters to their limit", () => {
    const { logbook, fire, id } = atTheLine();
    fire("sighting", ...Array(200).fill(9));
    expect(logbook.moveCountStart(id, { list: "sighters", index: 190 }).fault).toBeUndefined();
    fire("sighting", 9);
    const sightUpTo = (index) => logbook.moveCountStart(id, { list: "shots", index }).fault;
    expect([sightUpTo(9), sightUpTo(8)]).toEqual(["tooManySighters", undefined]);
  });

  test("keeps its place in the firing order after the phone's clock was set back", () => {
    const { logbook, fire, clock, id, scores } = atTheLine();
    fire("shooting", 1, 2, 3);
    clock.time -= HOUR;
    fire("sighting", 4);
    logbook.moveCountStart(id, { list: "sighters", index: 0 });
    expect(scores()).toEqual([10, 20, 30, 40]);
  });
});

describe("the clock", () => {
  test("starts when the first sighters end, and runs on through later ones", () => {
    const { fire, elapsed } = atTheLine();
    fire("sighting", 9);
    fire("shooting");
    expect(elapsed()).toBe(0);
    fire("shooting", 9);
    fire("sighting", 9);
    expect(elapsed()).toBe(80_000);
  });

  test("does not run for a session that is logged afterwards", () =>
    expect(atTheLine({ shotAt: HOUR }).elapsed()).toBeUndefined());

  test.each([
    [30 * MINUTE, 30 * MINUTE],
    [30 * MINUTE + 1, 0],
    [-MINUTE, 0],
  ])("of a session continued after %i ms shows %i", (pause, shown) => {
    const { logbook, add, clock, elapsed, id } = atTheLine();
    add(9);
    logbook.finish();
    clock.time += pause;
    logbook.reopen(id);
    expect(elapsed()).toBe(shown);
  });
});

test("a session is left open six hours after its last shot, however long it has run", () => {
  const { logbook, clock } = atTheLine();
  const shotAfter = (pause) => {
    clock.time += pause;
    return logbook.add([{ source: "keypad", tenths: 90 }]).fault;
  };
  expect([6 * HOUR, 6 * HOUR, 6 * HOUR + 1].map(shotAfter)).toEqual([
    undefined,
    undefined,
    "leftOpen",
  ]);
});

test("a session that was left open with nothing counted becomes today's", () => {
  const { logbook, clock } = atTheLine();
  clock.time += 24 * HOUR;
  expect(logbook.goOn()).toMatchObject({ session: { startedAt: clock.time } });
});
