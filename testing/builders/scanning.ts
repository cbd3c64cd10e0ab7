import { offerOf, scannedAfter } from "../../src/rules/scan/offer";
import type { Panel } from "../../src/rules/scan/panel";
import { wholeRings } from "../../src/rules/shots/scoring";
import { changeShots } from "../../src/rules/shots/shotChanges";
import { sum } from "../../src/utils/numbers";
import { buildSession } from "./sessionBuilders";

/** Rows from the number `first` on, all of them checked. */
export const checkedPanel = (scores: number[], first = 1, decimal = true): Panel => ({
  shots: scores.map((tenths, index) => ({ number: first + index, tenths, checked: true })),
  totalTenths: sum(scores),
  checkedBy: "subtotals",
  decimal,
});

/** A session with these tenths keyed, each with a direction, that takes one scan after another. */
export const scanning = (keyed: number[], fields = {}) => {
  let session = buildSession([], { plannedShots: 60, ...fields });
  let scanned = {};
  const apply = (change) => ({ session } = changeShots(session, change, 0) as any);
  const key = (scores: number[]) =>
    apply({
      list: "shots",
      index: session.shots.length,
      remove: 0,
      insert: scores.map((tenths) => ({ source: "keypad", tenths, bearing: 1 })),
    });
  const preview = (panel: Panel, list: any = "shots") => offerOf(session, list, panel, scanned);
  const scan = (panel: Panel) => {
    const offer = preview(panel);
    if (offer.obstacle) return offer;
    offer.changes.forEach(apply);
    scanned = scannedAfter(session, offer, scanned);
    return offer;
  };
  key(keyed);
  const shots = () => session.shots;
  return { key, preview, scan, shots, tenths: () => shots().map(({ tenths }) => tenths) };
};

/** A round group that averages about 9.5. */
export const fired = (random: () => number, count: number, decimal: boolean) =>
  Array.from({ length: count }, () => {
    const tenths = Math.max(0, 109 - Math.floor(12 * Math.sqrt(-2 * Math.log(1 - random()))));
    return decimal ? tenths : wholeRings(tenths);
  });

/** The scores as a hurried hand keys them: each slip leaves a shot out, or gets it a ring wrong. */
export const withSlips = (random: () => number, scores: number[], slips: number) => {
  const keyed = [...scores];
  for (let slip = 0; slip < slips; slip++) {
    const at = Math.floor(random() * keyed.length);
    keyed.splice(at, 1, ...(random() < 0.5 ? [] : [Math.abs(keyed[at] - 10)]));
  }
  return keyed;
};
