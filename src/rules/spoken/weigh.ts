import type { CalledShot } from "./phrases";
import { hasScores, readCall, type Reading, type Scores, type SpokenCall } from "./readCall";

export const sameScores = (a: CalledShot[], b: CalledShot[]): boolean =>
  a.length === b.length && a.every(({ tenths }, index) => tenths === b[index]?.tenths);

export const doubted = (call: Scores): Scores => ({ doubt: "guessed", ...call });

/** The first hypothesis settles these by itself. */
const DECISIVE = new Set<SpokenCall["kind"] | undefined>(["undo", "correction", "tooFine"]);

/** Leaves out a direction unless most of the hypotheses that give one give the same. */
const withAgreedBearings = (call: Scores, agreeing: Scores[]): Scores => ({
  ...call,
  shots: call.shots.map(({ bearing, ...shot }, index) => {
    const given = agreeing.flatMap(({ shots }) => shots[index]?.bearing ?? []);
    const same = given.filter((one) => one === bearing);
    return same.length * 2 > given.length ? { ...shot, bearing } : shot;
  }),
});

/** Whether a hypothesis only stops short of a list. A recogniser invents repeats more often than new numbers. */
const isCutFrom = ({ shots: list }: Scores, { shots }: Scores): boolean =>
  shots.length < list.length &&
  list.at(-1)?.tenths !== list.at(-2)?.tenths &&
  shots.every(({ tenths, bearing }, at) => tenths === list[at]?.tenths && bearing === undefined);

/** Makes one call of a recogniser's hypotheses, its best first. What is only likely comes back with a doubt. */
export const weigh = (hypotheses: string[], reading: Reading): SpokenCall | undefined => {
  const calls = hypotheses.map((text) => readCall(text, reading));
  const [best] = calls;
  if (DECISIVE.has(best?.kind)) return best;

  const candidates = calls.filter((call): call is Scores => call?.kind === "shots");
  const sure = candidates.filter(({ doubt }) => !doubt);
  if (best?.kind === "ring" && sure.length < 2) return best;
  const choice = sure[0] ?? candidates[0];
  if (!choice) return best;

  const votes = candidates.filter(
    (call) =>
      call === choice || call === best || (call.doubt !== "faint" && !isCutFrom(choice, call)),
  );
  const backers = (call: Scores): Scores[] =>
    votes.filter(
      ({ shots, corrects }) => sameScores(shots, call.shots) && corrects === call.corrects,
    );
  const backing = backers(choice).length;
  // A recogniser drops a number more readily than it invents one, so one longer hypothesis shakes a lone shot.
  const longer = sure.find(({ shots }) => shots.length > choice.shots.length);
  const split = backing * 2 <= votes.length || (longer && choice.shots.length === 1);
  // Two others outvote a best one that meant nothing, but not with one word: any "nice" may be a "nine".
  const mayOutvote = hasScores(best)
    ? best.kind === "shots" && best.doubt !== "joined"
    : (!best || best.kind === "hesitation") && !choice.oneWord;
  if (!split && (choice === best || (mayOutvote && backing > 1)))
    return { ...withAgreedBearings(choice, backers(choice)), outvoted: choice !== best };

  const likeliest = longer && backers(longer).length >= backing ? longer : choice;
  return doubted(withAgreedBearings(likeliest, backers(likeliest)));
};
