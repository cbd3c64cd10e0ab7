import fc from "fast-check";
import { buildSession } from "../../../testing/builders/sessionBuilders";
import type { Session } from "../../validation/records/session";
import { mergeSessions, mergeVersions } from "./mergeSessions";
import { editsBetween } from "./sessionParts";
import { covers, versionOf } from "./versions";

const DAY = 86_400_000;
const base = buildSession([9.1, 9.2, [1.25, -3], 9.4], { plannedShots: 10 });

type Edit = (session: Session) => unknown;
const edited = (...edits: Edit[]) => {
  const session: Session = JSON.parse(JSON.stringify(base));
  edits.forEach((edit) => edit(session));
  return session;
};
const shot = (session: Session, index: number) =>
  [...session.sighters, ...session.shots].find(({ id }) => id === base.shots[index].id);
const correct =
  (index: number, tenths: number): Edit =>
  (session) =>
    Object.assign(shot(session, index)!, { tenths, position: null, source: "voice" });
const add =
  (id: number, tenths: number, after?: number): Edit =>
  (session) =>
    session.shots.splice(after ? session.shots.indexOf(shot(session, after)!) + 1 : 99, 0, {
      ...base.shots[0],
      id,
      tenths,
      at: session.startedAt + 5,
    });
const remove =
  (index: number): Edit =>
  (session) =>
    session.shots.splice(session.shots.indexOf(shot(session, index)!), 1);
const moveADay: Edit = (session) => {
  session.startedAt += DAY;
  session.finishedAt! += DAY;
  for (const each of [...session.sighters, ...session.shots]) each.at += DAY;
};
const wholeRings: Edit = (session) => {
  session.decimal = false;
  for (const each of session.shots) each.tenths -= each.tenths % 10;
};
const scores = (session?: Session) => session?.shots.map(({ tenths }) => tenths);

test("any edits of different parts give what one phone would have made of them all", () => {
  const edits: Edit[] = [
    correct(0, 80),
    correct(2, 70),
    (session) => (shot(session, 2)!.sightsMoved = true),
    add(900, 60, 1),
    add(901, 50),
    remove(3),
    (session) => session.sighters.push(session.shots.shift()!),
    moveADay,
    (session) => (session.note = "Calm"),
    (session) => (session.feeling = 2),
    (session) => (session.plannedShots = 20),
  ];
  const sides = fc.tuple(...edits.map(() => fc.constantFrom("mine", "theirs", "neither")));
  fc.assert(
    fc.property(sides, (made) => {
      const by = (...who: string[]) => edited(...edits.filter((_, at) => who.includes(made[at])));
      expect(mergeSessions(base, by("mine"), by("theirs"))).toEqual(by("mine", "theirs"));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each<[string, Edit, Edit, number[] | undefined]>([
  ["the later of two corrections wins", correct(0, 80), correct(0, 70), [70, 92, 97, 94]],
  ["a later correction keeps a deleted shot", remove(0), correct(0, 70), [70, 92, 97, 94]],
  ["a later deletion takes a corrected shot", correct(0, 70), remove(0), [92, 97, 94]],
  ["two added shots come in order", add(901, 50), add(900, 60), [91, 92, 97, 94, 50, 60]],
  ["a later change of scoring keeps a correction", correct(0, 70), wholeRings, [70, 90, 90, 90]],
  ["an earlier one does too", wholeRings, correct(0, 70), [70, 90, 90, 90]],
  ["a tenth does not fit whole rings", correct(0, 75), wholeRings, undefined],
  ["a session needs a shot", (s) => s.shots.splice(0, 2), (s) => s.shots.splice(2), undefined],
])("%s", (_, earlier, later, expected) => {
  const [first, second] = [earlier, later].map((edit, index) => {
    const [record, editedAt] = [edited(edit), 10 + index];
    return { record, editedAt, edits: { "*": 1, ...editsBetween(base, record, editedAt) } };
  });
  for (const merged of [mergeVersions(first, second), mergeVersions(second, first)]) {
    expect(scores(merged?.record)).toEqual(expected);
    expect([first, second].filter((version) => merged && !covers(merged, version))).toEqual([]);
  }
});

test.each([
  ["Calm", "Tired", "Calm\n\nTired"],
  ["Calm", "Calm", "Calm"],
  ["Calm", "", "Calm"],
  ["Cold\n\nCalm", "Cold\n\nTired", "Cold\n\nCalm\n\nTired"],
  ["a".repeat(2000), "b".repeat(2000), undefined],
])("two notes are both kept, where they fit into one (%#)", (earlier, later, expected) => {
  const [cold, theirs, mine] = ["Cold", earlier, later].map((note) => ({ ...base, note }));
  expect(mergeSessions(cold, mine, theirs)?.note).toBe(expected);
});

test("a score goes with its position, and never with another's", () => {
  const nudged = edited((session) => (session.shots[2].position = { x: 124, y: -300 }));
  expect(mergeSessions(base, edited(correct(2, 70)), nudged)!.shots[2]).toMatchObject({
    tenths: 70,
    position: null,
  });
});

test("a version that was edited as a whole replaces earlier edits, and not later ones", () => {
  const whole = versionOf({ editedAt: 20 }, edited(correct(1, 60)));
  const record = edited(correct(0, 80), (session) => (session.note = "later"));
  const edits = { "*": 1, [`${base.shots[0].id}.score`]: 10, note: 30 };
  const merged = mergeVersions({ record, editedAt: 30, edits }, whole)!.record;
  expect([scores(merged), merged.note]).toEqual([[91, 60, 97, 94], "later"]);
});
