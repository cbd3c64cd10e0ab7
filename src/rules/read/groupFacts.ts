import { mean } from "../../utils/numbers";
import type { Position, Session, Shot } from "../../validation/records/session";
import type { Sights, Slipped } from "../../validation/records/sessionRead";
import { measuredHits, sinceSightsMoved } from "../shots/group";
import { FEWEST_SHOTS, type Finding, type Findings, LEAST_COST } from "./findings";
import { gainFrom, offsetOf, widthsOf } from "./offset";

const SHAPE_CHANCE = 0.01;

/** Shots fired with one setting of the sights, and those of them that were not snatched. */
type Stretch = Pick<Session, "discipline"> & { shots: Shot[]; clean: Shot[]; sights: Sights };

/** Snatches drag a group's centre, so the offset must show without them too. */
const offCentre = ({ discipline, shots, clean, sights }: Stretch): Finding<Slipped> | false => {
  const offset = offsetOf(discipline, shots);
  if (!offset?.clear || offset.cost < LEAST_COST || !offsetOf(discipline, clean)?.clear)
    return false;
  const { centre, cost } = offset;
  return { fact: { code: "offCentre", centre, cost, sights }, worth: cost };
};

/** Whether a round group would seldom be this stretched (Mauchly's test). */
const isStretched = (hits: readonly Position[]): boolean => {
  if (hits.length < FEWEST_SHOTS) return false;
  const { x, y } = widthsOf(hits);
  return ((2 * x * y) / (x ** 2 + y ** 2)) ** (hits.length - 2) < SHAPE_CHANCE;
};

/** One stray shot is not a shape, so the stretch must show without the lowest. */
const stretched = ({ discipline, shots, clean, sights }: Stretch): Finding<Slipped> | false => {
  const hits = measuredHits(shots);
  const core = measuredHits([...clean].sort((a, b) => b.tenths - a.tenths)).slice(0, -1);
  if (!isStretched(hits) || !isStretched(core)) return false;
  const widths = widthsOf(hits);
  const [long, short] = widths.y > widths.x ? (["y", "x"] as const) : (["x", "y"] as const);
  const middle = mean(hits.map((hit) => hit[long]));
  const cost = gainFrom(discipline, hits, (hit) => ({
    ...hit,
    [long]: middle + ((hit[long] - middle) * widths[short]) / widths[long],
  }));
  const code = long === "y" ? "tall" : "wide";
  return cost >= LEAST_COST && { fact: { code, cost, sights }, worth: cost };
};

/** Where the hits lie. A problem is priced by scoring them again without it. */
export const groupFacts = ({ shots, discipline }: Session, snatched: readonly Shot[]): Findings => {
  const later = sinceSightsMoved(shots);
  const moved = shots.length - later.length;
  const stretch = (some: Shot[], side: "before" | "after"): Stretch => ({
    discipline,
    shots: some,
    clean: some.filter((shot) => !snatched.includes(shot)),
    sights: moved > 0 ? { side, shot: moved } : null,
  });
  const [before, after] = [stretch(shots.slice(0, moved), "before"), stretch(later, "after")];
  const offset = offsetOf(discipline, later);
  const wasOff = offCentre(before);
  return {
    held: [
      offset?.centred === true && {
        fact: { code: "centred", centre: offset.centre, sights: after.sights },
        worth: wasOff ? wasOff.worth : LEAST_COST,
      },
    ],
    slipped: [wasOff, offCentre(after), stretched(after)],
  };
};
