import { SERIES_LENGTH } from "../shots/scoring";
import { plainText } from "./plainText";
import { breaksOff, hasScores, type Scores, type SpokenCall } from "./readCall";
import { PAUSE_MS, type Setting, type Standing, type Timing } from "./turn";
import { sameScores, weigh } from "./weigh";

export type Utterance = Timing & {
  /** The recogniser's hypotheses, its best first. */
  texts: string[];
};

/** All that voice entry remembers between utterances. */
export type Dialogue = Standing & {
  /** The latest words, if they logged nothing, and what stood before them. More may follow. */
  open?: Utterance & { before: Standing };
};

/** Joins hypotheses rank by rank. A phone writes "point four" as `0.4`. */
export const joined = (first: string[], glue: string, second: string[]): string[] =>
  Array.from({ length: Math.max(first.length, second.length) }, (_, rank) => {
    const [head, tail = ""] = [first, second].map((all) => plainText(all[rank] ?? all[0] ?? ""));
    return head + glue + tail.replace(/^0(?=[.,]\d)/, "");
  });

const wordsIn = (words?: Utterance): number => (words?.texts.find(Boolean) ?? "").split(" ").length;

/** Whether scores may be only the end of something that began before a pause. */
export const mayBeTail = (
  { held, latest, open }: Dialogue,
  { kind, shots, corrects, bare, outvoted }: Scores,
  utterance: Utterance,
  setting: Setting,
): boolean => {
  const { decimal } = setting;
  if (!latest || latest.closed || corrects) return false;
  if (!decimal && held?.awaits === "answer" && !sameScores(held.shots, shots)) return true;
  if (utterance.startedAt - latest.at > PAUSE_MS) return false;
  // After a logged shot may come its misheard hour, or in whole rings its tenth or an echo.
  if (latest.logged > 0) return decimal ? outvoted === true : shots.length <= latest.logged;
  const begun = open && weigh(open.texts, setting);
  // Between series, the speech before may have begun a total.
  if (kind === "ring" || (decimal && bare && !held && setting.shots.length % SERIES_LENGTH === 0))
    return true;
  if (begun?.kind === "ring") return bare === true;
  if (breaksOff(open?.texts[0] ?? "", setting.language)) return true;
  // Few calls break into two long pieces, and few lists end on a direction, so these are second tries.
  const anew = Math.min(wordsIn(open), wordsIn(utterance)) > 2 || shots[0]?.bearing !== undefined;
  return !decimal && (hasScores(begun) || !anew);
};

/** The call that these words make with the open ones, unless they are better taken alone. */
export const goingOn = (
  { held, open }: Dialogue,
  utterance: Utterance,
  alone: SpokenCall | undefined,
  setting: Setting,
): SpokenCall | undefined => {
  if (!open || utterance.startedAt - open.endedAt > PAUSE_MS) return undefined;
  if (alone?.kind === "undo" || alone?.kind === "correction") return undefined;
  const read = (glue: string): SpokenCall | undefined =>
    weigh(joined(open.texts, glue, utterance.texts), setting);
  const call = read(" ") ?? read(", ");
  // "Ninety", and then "nine", is a total.
  const total = call?.kind === "tooHigh" && wordsIn(open) === 1;
  if (!hasScores(call)) return hasScores(alone) && !(total && alone.oneWord) ? undefined : call;

  const begun = held === open.before.held ? undefined : held;
  if ((hasScores(alone) && alone.corrects) || (!begun && call.doubt)) return undefined;
  if (alone?.kind === "shots") {
    // A whole call stands by itself, but for whole rings that add to waiting ones and do not repeat them.
    const adds = !setting.decimal && begun && !sameScores(begun.shots, alone.shots);
    if (call.shots.length > alone.shots.length ? !adds : call.doubt) return undefined;
  }
  if (alone?.kind === "talk" && (!begun || sameScores(begun.shots, call.shots))) return undefined;
  // What was refused or asked about is no surer for having grown.
  const unsure = !begun || (begun.awaits === "answer" && call.shots.length >= begun.shots.length);
  return unsure || alone?.kind === "talk" ? { doubt: "pieced", ...call } : call;
};
