import fc from "fast-check";
import { buildSession, shotInput } from "../../../testing/builders/sessionBuilders";
import { launch, PLAN, started } from "../../../testing/drivers/testLogbook";

test("starting or finishing twice makes one session", () => {
  const { logbook, sessions, add, id } = started();
  expect(logbook.start({ ...PLAN, discipline: "pistol" })).toMatchObject({
    session: { id, discipline: "rifle" },
  });
  add(9.4);
  logbook.finish();
  expect(logbook.finish()).toEqual({ fault: "noSession" });
  expect(sessions.all()).toMatchObject([{ id, status: "finished" }]);
});

test("several shots go in together or not at all", () => {
  const { add, scores } = started();
  expect(add(9.4, 11)).toEqual({ fault: "outOfRange" });
  add(...Array(9).fill(10));
  expect(add(9, 9)).toEqual({ fault: "sessionFull" });
  expect(scores()).toHaveLength(9);
});

test("sighters are kept, count in nothing, and in a match end with the first counted shot", () => {
  const { logbook, sessions, add } = started({ type: "match" });
  logbook.setStage("sighting");
  add(...Array(200).fill(5));
  expect(add(5)).toEqual({ fault: "tooManySighters" });
  expect(logbook.finish()).toEqual({ fault: "needsAShot" });
  logbook.setStage("shooting");
  add(10.5);
  expect(logbook.setStage("sighting")).toEqual({ fault: "sightersOver" });
  logbook.finish();
  expect(sessions.list()[0].data).toMatchObject({ shotCount: 1, totalTenths: 105 });
  expect(sessions.all()[0].sighters).toHaveLength(200);
});

test("a typed correction keeps the bearing, also after finishing", () => {
  const { logbook, sessions, add, id } = started();
  add([1, 1], [0, 2]);
  logbook.finish();
  const correct = (score) =>
    logbook.change(id, { list: "shots", index: 0, remove: 1, insert: [shotInput(score)] });
  expect(correct(11)).toEqual({ fault: "outOfRange" });
  correct(6.8);
  expect(sessions.get(id)?.shots).toMatchObject([
    { tenths: 68, position: { x: 734, y: 734 }, estimated: true },
    { position: { x: 0, y: 200 } },
  ]);
  expect(logbook.change(id, { list: "shots", index: 0, remove: 2, insert: [] })).toEqual({
    fault: "needsAShot",
  });
});

test("a session logged afterwards keeps its own time", () => {
  const day = (number) => Date.UTC(2026, 0, number);
  const { logbook, add } = started({ shotAt: day(5) });
  add(9);
  expect(logbook.finish()).toMatchObject({
    session: { startedAt: day(5), finishedAt: day(5) },
  });
});

test("a write that fails changes nothing, and works when tried again", () => {
  const { disk, logbook, add, scores } = started();
  add(9);
  disk.full = true;
  expect([add(8), logbook.undo(), logbook.finish()]).toEqual(
    Array(3).fill({ fault: "writeFailed" }),
  );
  expect(scores()).toEqual([90]);
  disk.full = false;
  expect(logbook.finish().fault).toBeUndefined();
});

test("a fault of the app's own is not passed off as a full disk", () =>
  expect(() => started({ plannedShots: 0 })).toThrow("plannedShots"));

test("the screen hears of the start and of each shot, and not of other sessions", () => {
  const { logbook, sessions, add } = launch();
  const heard = jest.fn();
  logbook.subscribe(heard);
  logbook.start(PLAN);
  add(9);
  expect(heard).toHaveBeenCalledTimes(2);
  sessions.save(buildSession([9]));
  expect(heard).toHaveBeenCalledTimes(2);
});

test("Finish makes the session outlast a power cut", () => {
  const { disk, logbook, add, id } = started();
  const flushed: string[][] = [];
  Object.assign(disk, { checkpoint: () => flushed.push(disk.keys()) });
  add(9);
  logbook.finish();
  expect(flushed).toEqual([["format", `session/${id}`]]);
  expect(logbook.runningIsUnreadable()).toBe(false);
});

test("a kill in the middle of Finish leaves one finished session", () => {
  const { disk, logbook, add } = started();
  add(9);
  const before = disk.get("running")!;
  logbook.finish();
  disk.set("running", before);
  const next = launch(disk);
  expect([next.logbook.running(), next.sessions.all().length]).toEqual([undefined, 1]);
});

test("an unreadable running session is reported, and kept when the next one starts", () => {
  const { disk } = started();
  disk.set("running", '{"session":');
  const { logbook } = launch(disk);
  expect(logbook.runningIsUnreadable()).toBe(true);
  logbook.start(PLAN);
  expect([...disk.values.values()]).toContain('{"session":');
});

test("through any changes, undos and kills, the shots are those of a plain list", () => {
  const step = fc.record({
    kind: fc.constantFrom("add", "add", "insert", "correct", "delete", "undo", "kill"),
    index: fc.nat(10),
    tenths: fc.nat(115),
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 60, size: "max" }), (steps) => {
      const { id, ...first } = started();
      let phone = first;
      const states: number[][] = [[]];
      for (const { kind, tenths, ...place } of steps) {
        const shots = states.at(-1)!;
        if (kind === "kill") phone = launch(phone.disk, phone.clock);
        else if (kind === "undo") {
          phone.logbook.undo();
          if (states.length > 1) states.pop();
        } else {
          const index = kind === "add" ? shots.length : place.index;
          const remove = kind === "correct" || kind === "delete" ? 1 : 0;
          const insert = kind === "delete" ? [] : [tenths];
          phone.logbook.change(id, {
            list: "shots",
            index,
            remove,
            insert: insert.map((value) => shotInput(value / 10)),
          });
          const next = shots.toSpliced(index, remove, ...insert);
          if (
            index + remove <= shots.length &&
            next.length <= 10 &&
            next.every((value) => value <= 109)
          )
            states.push(next);
        }
        expect(phone.scores()).toEqual(states.at(-1));
        const ids = phone.logbook.running()!.session.shots.map((shot) => shot.id);
        expect(new Set(ids).size).toBe(ids.length);
      }
    }),
  );
});

test("what a shot writes and reads does not grow with the session", () => {
  const { disk, add } = started({ plannedShots: 60 });
  const { get, set } = disk;
  let cost = { read: 0, written: 0 };
  disk.get = (key) => ((cost.read += get(key)?.length ?? 0), get(key));
  disk.set = (key, value) => ((cost.written += value.length), set(key, value));
  const costs = Array.from({ length: 60 }, () => {
    cost = { read: 0, written: 0 };
    add([1, 1]);
    return cost;
  });
  expect(costs[59].written / costs[0].written).toBeLessThan(1.02);
  // From the second on, a shot also looks at the one before it.
  expect(costs[59].read / costs[1].read).toBeLessThan(1.02);
});

test("two tabs build on each other's shots, and new shots' ids differ from phone to phone", () => {
  const first = started();
  const second = launch(first.disk, first.clock);
  first.add(9);
  second.add(8);
  first.add(7);
  second.logbook.undo();
  expect([first.scores(), second.scores()]).toEqual(Array(2).fill([90, 80]));

  const other = started();
  other.add(9);
  const idOn = ({ logbook }) => logbook.running().session.shots[0].id;
  expect(idOn(other)).not.toBe(idOn(first));
});

test("a shot that loses its place in the journal to another tab's gives way to that one", () => {
  const { disk, add, scores } = started();
  add(9);
  disk.set("running/0", disk.get("running/0")!.replace('"tenths":90', '"tenths":80'));
  expect(scores()).toEqual([80]);
});

test("a kill while a session is cleared away leaves none of its shots to the next", () => {
  for (let removals = 1; removals <= 3; removals++) {
    const { disk, logbook, add } = started();
    for (const score of [9, 8, 7]) add(score);
    const { remove } = disk;
    let left = removals;
    disk.remove = (key) => (left-- > 0 ? remove(key) : undefined);
    logbook.discard();
    disk.remove = remove;

    const next = launch(disk);
    next.logbook.start(PLAN);
    next.add(5);
    expect(launch(disk).scores()).toEqual([50]);
    next.logbook.finish();
    expect(disk.keys().filter((key) => key.startsWith("running"))).toEqual([]);
  }
});

test("a damaged shot in the journal is reported, and the others are kept with it", () => {
  const { disk, add } = started();
  for (const score of [9.1, 9.2, 9.3]) add(score);
  disk.set("running/1", "{");
  const { logbook, scores } = launch(disk);
  expect(logbook.runningIsUnreadable()).toBe(true);
  logbook.start(PLAN);
  logbook.discard();
  expect(scores()).toBeUndefined();
  expect([...disk.values.values()].join()).toMatch(/"tenths":91.*"tenths":93/s);
});

test("a journal that is damaged under the open app is kept from its first shot", () => {
  const { disk, logbook, add } = started();
  add(9.1);
  disk.set("running/1", "{");
  logbook.start(PLAN);
  add(5);
  logbook.finish();
  expect(disk.keys().filter((key) => key.startsWith("running"))).toEqual([]);
  expect([...disk.values.values()].join()).toContain('"tenths":91');
});
