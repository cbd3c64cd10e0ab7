import { sum } from "../../utils/numbers";
import type { Position, Session, Shot } from "../../validation/records/session";
import type { Basis, Sights } from "../../validation/records/sessionRead";
import { centringGain } from "../group/centringGain";
import { endedOff } from "../group/endedOff";
import { type Explanation, leansClearly } from "../group/explain";
import { type Group, groupOf } from "../group/groupOf";
import { FEWEST_SHOTS, type Findings, LEAST_COST } from "./findings";
import { cardSizeOf } from "./firingOrder";
import { shapeOf } from "./shape";

/** A group is centred where its offset, and the doubt about it, are at most this share of its scatter. */
const CENTRED_SHARE = 0.21;
/** A group whose scatter grew by no more than this has stayed as tight. */
const AS_TIGHT = 1.25;

/** `offCentres` has the centre of each group that sat off the middle, whatever that cost. */
export type GroupFindings = Findings & { offCentres: Position[] };

const basisOf = (...groups: Group[]): Basis => {
  const placed = sum(groups.map((group) => group.placed));
  const of = sum(groups.map(({ hits }) => hits.length));
  return placed < of ? { placed, of } : null;
};

const sightsOf = (all: readonly Shot[], some: readonly Shot[]): Sights => {
  const from = all.findIndex((shot) => shot === some[0]) + 1;
  if (some.at(-1)?.sightsMoved) return { side: "before", shot: from + some.length - 1, from };
  return from > 1 ? { side: "after", shot: from - 1, from } : null;
};

const movedGroup = (session: Session, shots: Shot[], at: number): GroupFindings | undefined => {
  const [before, after] = [shots.slice(0, at), shots.slice(at)].map((some) =>
    groupOf(session, some),
  );
  if (!before || !after) return undefined;
  const sights = sightsOf(session.shots, shots);
  const off = [before, after].filter(({ hits }) => leansClearly(hits));
  const cost = sum(off.map((group) => centringGain(session, group)));
  const fact = {
    code: "moved",
    shot: (sights?.from ?? 1) + at,
    by: { x: after.centre.x - before.centre.x, y: after.centre.y - before.centre.y },
    asTight: after.scatter <= AS_TIGHT * before.scatter,
    endedOff: off.includes(after) && endedOff(after, cardSizeOf(session.shots)),
    cost,
    sights,
    basis: basisOf(before, after),
  } as const;
  return {
    held: [],
    slipped: [cost >= LEAST_COST && { fact, worth: cost, always: true }],
    offCentres: off.map(({ centre }) => centre),
  };
};

const stillGroup = (
  session: Session,
  { shots, off }: Explanation["settings"][number],
  isStray: Explanation["isStray"],
): GroupFindings | undefined => {
  const group = groupOf(session, shots);
  if (!group || group.placed < FEWEST_SHOTS) return undefined;
  const { centre, scatter, doubt } = group;
  const sights = sightsOf(session.shots, shots);
  const about = { centre, sights, basis: basisOf(group) };
  const distance = Math.hypot(centre.x, centre.y);
  const cost = off ? centringGain(session, group) : 0;
  // Of an earlier setting of the sights, only what it cost still matters.
  const current = sights?.side !== "before";
  return {
    held: [
      current &&
        Math.max(distance, doubt) <= CENTRED_SHARE * scatter && {
          fact: { code: "centred", within: Math.ceil(distance + doubt), ...about },
          worth: LEAST_COST,
        },
    ],
    slipped: [
      cost >= LEAST_COST && {
        fact: {
          code: "offCentre",
          endedOff: endedOff(group, cardSizeOf(session.shots)),
          cost,
          ...about,
        },
        worth: cost,
        always: true,
      },
      current && shapeOf(session, group, isStray, sights),
    ],
    offCentres: off ? [centre] : [],
  };
};

/** Where the hits lay with each setting of the sights. A problem is priced by scoring them without it. */
export const groupFacts = (session: Session, { settings, isStray }: Explanation): GroupFindings[] =>
  settings.flatMap(
    (setting) =>
      (setting.movedAt === undefined
        ? stillGroup(session, setting, isStray)
        : movedGroup(session, setting.shots, setting.movedAt)) ?? [],
  );
