import fc from "fast-check";
import { buildSession } from "../../../testing/builders/sessionBuilders";
import { LIMITS } from "../../validation/basics";
import type { Session } from "../../validation/records/session";
import { mergeSessions, mergeVersions } from "./mergeSessions";
import { branchedOff, reconcile } from "./reconcile";
import { editsBetween } from "./sessionParts";
import { covers, fingerprint, replaces, versionOf } from "./versions";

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
/** What a phone holds after these edits of the first version, each made at its time. */
const versionAfter = (...history: [at: number, Edit][]) =>
  history.reduce(
    (before, [editedAt], index) => {
      const record = edited(...history.slice(0, index + 1).map(([, edit]) => edit));
      const edits = { ...before.edits, ...editsBetween(before.record, record, editedAt) };
      return versionOf({ editedAt, edits }, record);
    },
    versionOf({ editedAt: 1 }, base),
  );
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
  ["two inserted shots do too", add(901, 50, 1), add(900, 60, 1), [91, 92, 50, 60, 97, 94]],
  ["a later change of scoring keeps a correction", correct(0, 70), wholeRings, [70, 90, 90, 90]],
  ["an earlier one does too", wholeRings, correct(0, 70), [70, 90, 90, 90]],
  ["a tenth does not fit whole rings", correct(0, 75), wholeRings, undefined],
  ["a session needs a shot", (s) => s.shots.splice(0, 2), (s) => s.shots.splice(2), undefined],
])("%s", (_, earlier, later, expected) => {
  const [first, second] = [earlier, later].map((edit, index) => versionAfter([10 + index, edit]));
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

test("two notes may fill a note to its last character", () => {
  const [theirs, mine] = ["a", "b".repeat(LIMITS.textLength - 3)].map((note) => ({
    ...base,
    note,
  }));
  expect(mergeSessions(base, mine, theirs)?.note).toHaveLength(LIMITS.textLength);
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

describe("whichever phone syncs first", () => {
  const feeling: Edit = (session) => (session.feeling = 2);
  const bothWays = (one, other) => [reconcile(one, other), reconcile(other, one)];

  test.each([
    [
      "a tie goes to the phone that was used last",
      versionAfter([9, moveADay], [10, correct(0, 80)]),
      versionAfter([10, correct(0, 70)], [11, feeling]),
      [70, 92, 97, 94],
    ],
    [
      "added shots stay in order, also where the earlier one's phone was used last",
      versionAfter([11, add(900, 60)]),
      versionAfter([10, add(901, 50)], [12, feeling]),
      [91, 92, 97, 94, 50, 60],
    ],
    [
      "a shot that was deleted and keyed again is one shot",
      versionAfter([10, add(900, 60)], [13, feeling]),
      versionAfter([10, add(900, 60)], [11, (session) => session.shots.pop()], [12, add(901, 60)]),
      [91, 92, 97, 94, 60],
    ],
    [
      "a later copy that never saw a shot does not remove it",
      versionAfter([10, add(900, 60)]),
      versionOf({ editedAt: 20 }, base),
      [91, 92, 97, 94, 60],
    ],
  ])("%s", (_, one, other, expected) =>
    expect(bothWays(one, other).map((version) => scores(version?.record))).toEqual([
      expected,
      expected,
    ]),
  );

  test("two deletions become one that has seen the edits of both", () => {
    const edits = [versionAfter([10, feeling]), versionAfter([11, add(900, 60)])];
    const [one, other] = edits.map((version) => ({ ...version, record: null }));
    expect(bothWays(one, other)).toMatchObject(
      Array(2).fill({ record: null, edits: { feeling: 10, 900: 11 } }),
    );
  });

  test("a version that has seen all of another is kept as it is", () => {
    const earlier = versionAfter([10, feeling]);
    const deletion = { ...earlier, editedAt: 11, record: null };
    for (const later of [deletion, versionOf({ editedAt: 20 }, base)])
      expect(bothWays(earlier, later)).toEqual([later, later]);
    expect(replaces({ ...earlier, editedAt: 11 }, earlier)).toBe(true);
  });
});

test("a continued session is dated after the stored version, whose new shot it has not seen", () => {
  const stored = versionAfter([10, add(900, 60)]);
  expect(branchedOff(stored, base, edited(add(901, 60))).edits).toEqual({ "*": 1, 901: 11 });
});

test("a change of scoring does not hide the sights' mark that was set with it", () => {
  const mine = edited(wholeRings, (session) => (session.shots[0].sightsMoved = true));
  expect(editsBetween(base, mine, 5)).toEqual({ decimal: 5, 1: 5, "1.sights": 5 });
});

test("a stored name that is no part of a session is dropped, or the server would refuse the upload", () =>
  expect(versionOf({ editedAt: 2, edits: { "*": 1, colour: 2 } }, base).edits).toEqual({ "*": 1 }));

test("a note's fingerprint is FNV-1a, as phones and servers have stored it", () =>
  expect(fingerprint("foobar")).toBe(0xbf9cf968));
