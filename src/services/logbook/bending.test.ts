import fc from "fast-check";
import { shotInput } from "../../../testing/builders/sessionBuilders";
import { launch, PLAN, started } from "../../../testing/drivers/testLogbook";
import { dropsTenths } from "../../rules/session/editSession";
import { countingSince, finished } from "../../rules/session/running";
import { sightsJustMoved } from "../../rules/session/steps";
import { clockOf } from "../../rules/shots/group";
import { sessionFault } from "../../rules/shots/sessionFault";

const HOUR = 3_600_000;
const splice = (index, remove, ...shots) => ({
  list: "shots" as const,
  index,
  remove,
  insert: shots.map(shotInput),
});

describe("undo", () => {
  test("says what it undid, and takes several changes back as one", () => {
    const { logbook, add, id, scores } = started();
    add(9.1, 9.2);
    add(10.3);
    logbook.change(id, splice(2, 1, 8));
    logbook.change(id, splice(0, 1));
    logbook.change(id, [splice(0, 1, 5), splice(2, 0, 6, 7)]);
    expect(logbook.change(id, [splice(0, 1, 4), splice(9, 1)])).toEqual({ fault: "noSuchShot" });
    expect(scores()).toEqual([50, 80, 60, 70]);
    expect(Array.from({ length: 4 }, () => logbook.undo())).toMatchObject([
      { undone: { kind: "several", count: 3 } },
      { undone: { kind: "deleted", number: 1, shot: { tenths: 91 } } },
      { undone: { kind: "corrected", number: 3, shot: { tenths: 103 } } },
      { undone: { kind: "added", number: 3, shot: { tenths: 103 } } },
    ]);
  });

  test("takes a shot back with the direction that was called after it, and no other", () => {
    const { logbook, add, id, disk, clock } = started();
    add(9.1);
    add(9.4);
    logbook.direct(90);
    expect(launch(disk, clock).logbook.undo()).toMatchObject({
      undone: { kind: "added", shot: { tenths: 94, estimated: true } },
    });
    logbook.markSights(id);
    logbook.direct(90);
    expect(logbook.undo()).toMatchObject({
      undone: { kind: "directed" },
      session: { shots: [{ position: null, sightsMoved: true }] },
    });
  });

  test.each<[string, any, string]>([
    ["its own correction", splice(2, 1, 8), "corrected"],
    ["a scan that corrected it too", [splice(0, 1, 8), splice(2, 1, 8)], "several"],
    ["the correction of the shot before", splice(1, 1, 8), "directed"],
    ["a deletion", splice(2, 1), "directed"],
    ["new sighters", { ...splice(0, 0, 8, 8, 8), list: "sighters" }, "directed"],
  ])("of the last shot's direction, called after %s", (_, change, kind) => {
    const { logbook, add, id } = started();
    for (const score of [9, 9, 9]) add(score);
    logbook.change(id, change);
    logbook.direct(90);
    expect(logbook.undo()).toMatchObject({ undone: { kind } });
  });

  test.each<[any, object]>([
    [[splice(0, 1), splice(0, 1, 5)], { kind: "several", count: 2 }],
    [[splice(2, 1, 5), splice(1, 1, 5)], { kind: "several", count: 2 }],
    [splice(0, 1, 7), { kind: "corrected" }],
    [splice(1, 1, 5), { kind: "corrected" }],
  ])("brings back the very shots, and names the change (%#)", (change, undone) => {
    const { logbook, add, id } = started();
    add(7, [1, 1], 9);
    const { session } = logbook.markSights(id) as any;
    logbook.change(id, change);
    expect(logbook.undo()).toMatchObject({ session, undone });
  });

  test("reaches back 300 changes, and then says that there is nothing to undo", () => {
    const { logbook, add, id, scores } = started();
    add(9);
    for (let count = 0; count < 300; count++) logbook.change(id, splice(0, 1, count % 8));
    for (let count = 0; count < 300; count++) logbook.undo();
    expect([scores(), logbook.undo()]).toEqual([[90], { fault: "nothingToUndo" }]);
  });

  test("does not bring back sighting in what has since become a match", () => {
    const { logbook, add, id } = started();
    add(9);
    logbook.setStage("sighting");
    add(7);
    logbook.edit(id, { type: "match" });
    expect([logbook.undo().fault, logbook.running()!.stage]).toEqual([undefined, "shooting"]);
  });

  test("stops short of a hit that was plotted on the other target", () => {
    const { logbook, add, id, scores } = started();
    add([1, 1], 9);
    logbook.change(id, [splice(0, 1), splice(0, 1, 8)]);
    add(7);
    logbook.edit(id, { discipline: "pistol" });
    logbook.undo();
    expect([logbook.undo(), scores()]).toEqual([{ fault: "nothingToUndo" }, [80]]);
  });

  test("crosses neither the end nor the start of sighting unasked", () => {
    const { logbook, add, scores } = started();
    logbook.setStage("sighting");
    add(7);
    add(8);
    logbook.setStage("shooting");
    add(8.8);
    logbook.undo();
    expect(logbook.undo()).toEqual({ fault: "crossesSighters" });
    add(9);
    logbook.setStage("sighting");
    expect(logbook.undo()).toEqual({ fault: "crossesSighters" });
    expect([scores(), scores("sighters")]).toEqual([[90], [70, 80]]);
    logbook.undo({ cross: true });
    logbook.undo({ cross: true });
    expect([scores(), scores("sighters"), logbook.running()!.stage]).toEqual([
      [],
      [70],
      "sighting",
    ]);
  });

  test("of a sighter's correction leaves the next shots counted", () => {
    const { logbook, add, id } = started();
    logbook.setStage("sighting");
    add(7);
    logbook.setStage("shooting");
    logbook.change(id, { ...splice(0, 1, 8), list: "sighters" });
    expect(logbook.undo().fault).toBeUndefined();
    expect(logbook.running()!.stage).toBe("shooting");
  });
});

test("the sights' mark outlasts corrections, deletions and the undoing of later shots", () => {
  const { logbook, add, id } = started();
  const marks = (list = "shots") =>
    logbook.running()!.session[list].map((shot) => Number(shot.sightsMoved ?? 0));
  expect(logbook.markSights(id)).toEqual({ fault: "noShotYet" });
  add(9, 9, 9);
  logbook.setStage("sighting");
  add(8);
  logbook.markSights(id);
  add(10);
  logbook.setStage("shooting");
  add(10);
  logbook.undo();
  logbook.change(id, splice(2, 1, 7));
  expect([marks(), marks("sighters")]).toEqual([
    [0, 0, 1],
    [1, 0],
  ]);
  logbook.change(id, splice(2, 1));
  expect(marks()).toEqual([0, 1]);
  expect(logbook.undo()).toMatchObject({ undone: { kind: "deleted", number: 3 } });
  expect(marks()).toEqual([0, 0, 1]);
});

test("the sights' mark can be put after any shot and taken away, and a second tap adds no step", () => {
  const { logbook, add, id } = started();
  const marks = () => logbook.running()!.session.shots.map((shot) => shot.sightsMoved ?? false);
  const mark = (index, moved) => logbook.markSights(id, moved, { list: "shots", index });
  add(9, 9, 9);
  expect(mark(3, true)).toEqual({ fault: "noSuchShot" });
  mark(0, true);
  mark(0, false);
  mark(0, false);
  expect(marks()).toEqual([false, false, false]);
  expect(logbook.undo()).toMatchObject({ undone: { kind: "sights" } });
  expect(marks()).toEqual([true, false, false]);

  logbook.change(id, splice(0, 1));
  expect(logbook.undo()).toMatchObject({ undone: { kind: "deleted", number: 1 } });
  mark(2, true);
  logbook.change(id, splice(1, 2, 8));
  expect(marks()).toEqual([true, true]);
});

test("the sights have just been moved until the next shot or sighter", () => {
  const { logbook, add, id } = started();
  const moved = (logged) => sightsJustMoved(logged.session);
  expect([logbook.running(), add(9), logbook.markSights(id)].map(moved)).toEqual([
    false,
    false,
    true,
  ]);
  logbook.setStage("sighting");
  expect(moved(add(9))).toBe(false);
});

test("each of several changes is made to the result of the one before", () => {
  const { logbook, add, id, scores } = started();
  add(9);
  logbook.change(id, [splice(1, 0, 8), splice(2, 0, 7)]);
  expect(scores()).toEqual([90, 80, 70]);
});

test("a forgotten shot takes the time of the one after it, or of the session's end", () => {
  const { logbook, add, id, clock, sessions } = started();
  for (const score of [9, 8, 7]) add(score);
  logbook.change(id, splice(0, 1, 9, 6));
  logbook.finish();
  const end = clock.time;
  clock.time += HOUR;
  logbook.change(id, splice(4, 0, 5));
  expect(sessions.get(id)!.shots.map(({ at }) => (end - at) / 1000)).toEqual([80, 40, 40, 0, 0]);
});

test("sighters that were never ended are counted at their place, within the plan", () => {
  const { logbook, add, id, scores } = started();
  const fire = (stage, ...shots) => (logbook.setStage(stage), shots.forEach((shot) => add(shot)));
  fire("sighting", 1, 2);
  fire("shooting", 3, 4);
  fire("sighting", 5, 6, 7);
  logbook.moveCountStart(id, { list: "sighters", index: 3 });
  expect([scores(), logbook.running()!.stage]).toEqual([[30, 40, 60, 70], "shooting"]);
  logbook.moveCountStart(id, { list: "sighters", index: 1 });
  expect(scores()).toEqual([20, 30, 40, 60, 70]);
  logbook.moveCountStart(id, { list: "shots", index: 1 });
  expect([scores("sighters"), scores()]).toEqual([
    [10, 20, 30, 50],
    [40, 60, 70],
  ]);
  add(9, 9, 9, 9, 9);
  expect(logbook.moveCountStart(id, { list: "sighters", index: 0 })).toEqual({ fault: "overPlan" });
  logbook.finish();
  expect(logbook.moveCountStart(id, { list: "shots", index: 7 })).toEqual({ fault: "needsAShot" });
});

test("a session that is logged afterwards counts a sighter in firing order too, and stays on its day", () => {
  const { logbook, add, id, scores } = started({ shotAt: HOUR });
  add(7, 8);
  logbook.setStage("sighting");
  add(5);
  logbook.setStage("shooting");
  add(6);
  logbook.moveCountStart(id, { list: "sighters", index: 0 });
  expect(scores()).toEqual([70, 80, 50, 60]);
  logbook.finish();
  logbook.reopen(id);
  expect(logbook.running()!.backdated).toBe(true);
});

describe("an edit", () => {
  test("moves every time with the date, also those of later and restored shots", () => {
    const { logbook, add, id, clock, sessions } = started();
    const startedAt = clock.time - 365 * 24 * HOUR;
    add(9);
    add(8);
    logbook.change(id, splice(1, 1));
    logbook.edit(id, { startedAt });
    logbook.undo();
    add(7);
    logbook.finish();
    const times = () => [
      ...sessions.get(id)!.shots.map(({ at }) => at),
      sessions.get(id)!.finishedAt,
    ];
    expect(times()).toEqual([1, 2, 3, 3].map((shot) => startedAt + shot * 40_000));
    logbook.edit(id, { startedAt: HOUR });
    expect(times()).toEqual([1, 2, 3, 3].map((shot) => HOUR + shot * 40_000));
  });

  test("that brings yesterday's session to today puts no later shot in the future", () => {
    const { logbook, add, id, clock } = started();
    add(9);
    clock.time += 24 * HOUR;
    logbook.goOn();
    logbook.edit(id, { startedAt: clock.time - HOUR });
    add(8);
    expect(logbook.finish()).toMatchObject({ session: { finishedAt: clock.time } });
  });

  test("takes inner tens along to the other discipline, and truncates to whole rings", () => {
    const { logbook, add, id } = started();
    const shots = () =>
      logbook.running()!.session.shots.map((shot) => [shot.tenths, shot.innerTen]);
    add(10.3, 10.4, 9.9);
    logbook.edit(id, { discipline: "pistol" });
    expect(shots()).toEqual([
      [103, false],
      [104, true],
      [99, false],
    ]);
    logbook.edit(id, { decimal: false, discipline: "rifle" });
    expect(shots()).toEqual([
      [100, true],
      [100, true],
      [90, false],
    ]);
  });

  test("takes directions along to the other target", () => {
    const { logbook, id } = started();
    logbook.add([{ source: "keypad", tenths: 103, bearing: 210 }]);
    const { session } = logbook.edit(id, { discipline: "pistol" }) as any;
    expect(session.shots).toMatchObject([{ tenths: 103, innerTen: false, estimated: true }]);
    expect([clockOf(session.shots[0].position), sessionFault(finished(session))]).toEqual([
      7,
      undefined,
    ]);
  });

  test("makes decimals of whole rings while nothing is counted", () => {
    const { logbook, add, id, scores } = started({ decimal: false });
    logbook.setStage("sighting");
    add(9, [3, 0]);
    logbook.add([{ source: "keypad", tenths: 100, innerTen: true, bearing: 90 }]);
    expect(logbook.edit(id, { decimal: true }).fault).toBeUndefined();
    expect(scores("sighters")).toEqual([90, 98, 102]);
  });

  test("of the note leaves whole rings and their places as they are", () => {
    const { logbook, id } = started();
    logbook.add([{ source: "keypad", tenths: 91, bearing: 90 }]);
    const { session } = logbook.edit(id, { decimal: false }) as any;
    expect(logbook.edit(id, { note: "Calm" })).toEqual({ session: { ...session, note: "Calm" } });
  });

  test("is asked about only where it throws tenths away", () => {
    const [decimal, whole] = [started(), started({ decimal: false })];
    const drops = ({ logbook }, edit) => dropsTenths(logbook.running().session, edit);
    const toWhole = { decimal: false };
    expect(drops(decimal, toWhole)).toBe(false);
    decimal.logbook.setStage("sighting");
    for (const { add } of [decimal, whole]) add(9);
    expect([drops(decimal, toWhole), drops(decimal, {}), drops(whole, toWhole)]).toEqual([
      true,
      false,
      false,
    ]);
  });

  test("of a finished session says why it is refused, or that the session is gone", () => {
    const { logbook, sessions, add, id } = started({ decimal: false });
    add(9);
    logbook.finish();
    expect(logbook.edit(id, { decimal: true })).toEqual({ fault: "tenthsUnknown" });
    sessions.delete(id);
    expect([logbook.edit(id, { note: "Calm" }), logbook.undo()]).toEqual(
      Array(2).fill({ fault: "noSession" }),
    );
  });

  test("is refused where it would invent or drop something", () => {
    const { logbook, add, id } = started({ plannedShots: 20 });
    logbook.edit(id, { decimal: false });
    expect(logbook.edit(id, { decimal: true }).fault).toBeUndefined();
    add([1, 1], ...Array(10).fill(9));
    logbook.edit(id, { decimal: false });
    expect(
      [{ discipline: "pistol" as const }, { decimal: true }, { plannedShots: 10 }].map(
        (edit) => logbook.edit(id, edit).fault,
      ),
    ).toEqual(["hasPositions", "tenthsUnknown", "planBelowShots"]);
  });
});

test("a full session takes ten more shots, up to 60", () => {
  const { logbook, add } = started({ plannedShots: 49 });
  expect(logbook.addMoreShots().fault).toBeDefined();
  const fill = (count) => (add(...Array(count).fill(9)), logbook.addMoreShots());
  expect([fill(49), fill(10), fill(1)]).toMatchObject([
    { session: { plannedShots: 59 } },
    { session: { plannedShots: 60 } },
    { fault: "planAtLimit" },
  ]);
});

test("a session left open takes no shot until it is taken up, and its clock starts anew", () => {
  const { logbook, add, clock, id } = started();
  logbook.setStage("sighting");
  add(8);
  expect(countingSince(logbook.running()!)).toBeUndefined();
  logbook.setStage("shooting");
  add(9);
  clock.time += 6 * HOUR;
  logbook.change(id, splice(0, 1, 9.1));
  clock.time += 7 * HOUR;
  logbook.change(id, splice(0, 1, 9.2));
  expect(add(7)).toEqual({ fault: "leftOpen" });

  const next = started();
  next.add(9);
  next.clock.time += 20 * HOUR;
  next.logbook.goOn();
  next.add(7);
  expect(next.clock.time - countingSince(next.logbook.running()!)!).toBe(40_000);
});

describe("a reopened session", () => {
  const reopened = () => {
    const phone = started();
    phone.add(9, 8);
    phone.logbook.finish();
    phone.logbook.reopen(phone.id);
    phone.add(7);
    const copy = phone.sessions.get(phone.id)!;
    const pulled = { mark: "synced" as const, editedAt: phone.clock.time };
    const stored = () => phone.sessions.all().map(({ shots }) => shots.map((shot) => shot.tenths));
    return { ...phone, copy, pulled, stored };
  };

  test("keeps its finished copy until Finish, through a kill", () => {
    const { disk, clock, stored } = reopened();
    expect(stored()).toEqual([[90, 80]]);
    const { logbook, sessions } = launch(disk, clock);
    logbook.finish();
    expect(sessions.list()).toMatchObject([{ data: { totalTenths: 240 } }]);
  });

  test("counts the minutes of this sitting", () => {
    const { logbook, add, id, clock } = reopened();
    const elapsedAfter = (pause) => {
      logbook.finish();
      clock.time += pause;
      logbook.reopen(id);
      return clock.time - countingSince(logbook.running()!)!;
    };
    expect([elapsedAfter(60_000), elapsedAfter(48 * HOUR)]).toEqual([100_000, 0]);
    add(6);
    expect(elapsedAfter(60_000)).toBe(60_000);
  });

  test("needs room, and no other session running", () => {
    const { logbook, add, id } = started();
    add(9);
    logbook.finish();
    const { session } = logbook.start(PLAN) as any;
    expect(logbook.reopen(id)).toEqual({ fault: "anotherRunning" });
    add(...Array(10).fill(9));
    logbook.finish();
    expect(logbook.reopen(session.id)).toEqual({ fault: "notFinishedEarly" });
  });

  test("takes in what another phone corrected meanwhile", () => {
    const { logbook, sessions, copy, pulled, stored, id } = reopened();
    const shots = [{ ...copy.shots[0], tenths: 55 }, copy.shots[1]];
    sessions.put({ ...copy, shots, note: "Theirs" }, pulled);
    logbook.finish();
    expect([stored(), sessions.get(id)!.note]).toEqual([[[55, 80, 70]], "Theirs"]);
  });

  test("waits for a choice where another phone has added the same score meanwhile", () => {
    const { logbook, sessions, copy, pulled, stored, id } = reopened();
    sessions.put(
      { ...copy, shots: [...copy.shots, { ...copy.shots[0], id: 1, tenths: 70 }] },
      pulled,
    );
    logbook.finish();
    expect([stored(), sessions.row(id)!.mark]).toEqual([[[90, 80, 70]], "parked"]);
  });

  test("is kept beside a copy that it cannot be merged with", () => {
    const { logbook, sessions, copy, pulled, stored } = reopened();
    const shots = Array.from({ length: 8 }, (_, id) => ({ ...copy.shots[0], id }));
    sessions.put({ ...copy, shots: [...copy.shots, ...shots] }, pulled);
    logbook.finish();
    expect(stored().map((scores) => scores.length)).toEqual([10, 3]);
  });

  test("outlives the deletion of its copy, once, also where Finish is killed", () => {
    const { logbook, sessions, disk, clock, pulled, stored, id } = reopened();
    sessions.putDeletion(id, pulled);
    const { remove } = disk;
    disk.remove = () => {};
    logbook.finish();
    disk.remove = remove;
    expect(launch(disk, clock).logbook.running()).toBeUndefined();
    expect([stored(), sessions.get(id)]).toEqual([[[90, 80, 70]], undefined]);
  });
});

test("whatever is done to a session, it is the same after a kill and fit to be finished", () => {
  const shot = fc.oneof(
    fc.integer({ min: 0, max: 109 }).map((tenths) => tenths / 10),
    fc.constantFrom(9, 10),
    fc.tuple(fc.nat(9), fc.nat(9)),
  );
  const place = fc.record({ list: fc.constantFrom("shots", "sighters"), index: fc.nat(3) });
  const edit = fc.record(
    {
      discipline: fc.constantFrom("rifle", "pistol"),
      type: fc.constantFrom("training", "match"),
      decimal: fc.boolean(),
      plannedShots: fc.integer({ min: 10, max: 12 }),
      startedAt: fc.nat(2 ** 30).map((seconds) => seconds * 1000),
    },
    { requiredKeys: [] },
  );
  const act = fc.record({ kind: fc.nat(12), shot, place, edit, flag: fc.boolean() });
  fc.assert(
    fc.property(fc.array(act, { maxLength: 40, size: "max" }), (acts) => {
      const { logbook, add, id, disk, clock } = started();
      for (const { kind, shot, place, edit, flag } of acts as any[]) {
        const add1 = () => add(shot);
        [
          add1,
          add1,
          () => add(shot, shot, shot),
          () => logbook.change(id, { ...place, remove: Number(flag), insert: [shotInput(shot)] }),
          () => logbook.change(id, { ...place, remove: 1, insert: [] }),
          () => logbook.undo({ cross: flag }),
          () => logbook.undo({ cross: true }),
          () => logbook.setStage(flag ? "sighting" : "shooting"),
          () => logbook.markSights(id, true, flag ? place : undefined),
          () => logbook.moveCountStart(id, place),
          () => logbook.edit(id, edit),
          () => logbook.direct(90 * place.index),
          () => flag && logbook.finish().fault === undefined && logbook.reopen(id),
        ][kind]();
        const running = logbook.running();
        if (!running) return;
        const { session, stage } = running;
        expect(launch(disk, clock).logbook.running()).toEqual(running);
        if (session.shots.length === 0) continue;
        expect(sessionFault(finished(session))).toBeUndefined();
        expect([session.type, stage]).not.toEqual(["match", "sighting"]);
      }
    }),
    { seed: 12, numRuns: 60 },
  );
});
