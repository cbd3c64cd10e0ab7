import type { CalledShot } from "./phrases";
import type { Scores, SpokenCall } from "./readCall";

/** The words that were believed, and what they mean. */
export type Verdict = { words: string; call: SpokenCall | undefined };

type Candidate = { words: string; call: Scores };

export const sameScores = (a: CalledShot[], b: CalledShot[]): boolean =>
  a.length === b.length && a.every(({ tenths }, index) => tenths === b[index]?.tenths);

const doubted = ({ words, call }: Candidate): Verdict => ({
  words,
  call: { doubt: "guessed", ...call },
});

/** The first hypothesis settles these by itself. */
const DECISIVE = new Set<SpokenCall["kind"] | undefined>(["ring", "undo", "correction", "tooFine"]);

/** Chooses among a recogniser's hypotheses, its best first. What is only likely comes back with a doubt. */
export const weigh = (
  hypotheses: string[],
  read: (text: string) => SpokenCall | undefined,
): Verdict => {
  const verdicts = hypotheses.map((words) => ({ words, call: read(words) }));
  const [best = { words: "", call: undefined }] = verdicts;
  if (DECISIVE.has(best.call?.kind)) return best;

  const candidates = verdicts.filter((one): one is Candidate => one.call?.kind === "shots");
  const sure = candidates.filter(({ call }) => !call.doubt);
  const choice = sure[0] ?? candidates.find(({ call }) => call.doubt !== "misspelt");
  if (!choice) return best.call?.kind === "shots" ? { ...best, call: undefined } : best;
  if (choice === best) {
    // A recogniser drops a number more readily than it invents one.
    const longer = sure.find(({ call }) => call.shots.length > choice.call.shots.length);
    return longer ? doubted(longer) : best;
  }

  // What the best hypothesis took for a total, a "no" or a direction is never logged unasked.
  const open =
    !best.call ||
    best.call.kind === "hesitation" ||
    (best.call.kind === "shots" && best.call.doubt !== "joined");
  const votes = candidates.filter(({ call }) => call.doubt !== "faint");
  const agreed =
    sure.length >= 1 &&
    votes.length >= 2 &&
    votes.every(({ call }) => sameScores(call.shots, choice.call.shots));
  return open && agreed ? choice : doubted(choice);
};
