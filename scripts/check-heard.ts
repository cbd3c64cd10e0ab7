import { withRows } from "./checkRows";
import { FULL_RUN, playMatches } from "./voice/playMatches";
import { hearAlone, readSpokenRow, type SpokenRow } from "./voice/spokenRows";

/** The least that is logged right, the least that is right or asked, and the most that is wrong. */
const GOALS = { right: 0.6, rightOrAsked: 0.8, wrong: 0.005 };

type Tally = Record<"right" | "asked" | "refused" | "wrong" | "others" | "othersLogged", number>;

const blank = (): Tally => ({
  right: 0,
  asked: 0,
  refused: 0,
  wrong: 0,
  others: 0,
  othersLogged: 0,
});

const callsIn = ({ right, asked, refused, wrong }: Tally): number =>
  right + asked + refused + wrong;

const lineOf = (tally: Tally): string =>
  `${tally.right} right, ${tally.asked} asked, ${tally.refused} refused, ${tally.wrong} wrong of ${callsIn(tally)} calls; ${tally.othersLogged} of ${tally.others} others logged`;

const meetsGoals = (tally: Tally): boolean =>
  tally.right >= GOALS.right * callsIn(tally) &&
  tally.right + tally.asked >= GOALS.rightOrAsked * callsIn(tally) &&
  tally.wrong <= GOALS.wrong * callsIn(tally) &&
  tally.othersLogged === 0;

withRows(["lang", "mode", "text", "expected"], (rows) => {
  const [, , , matches = String(FULL_RUN)] = process.argv;
  if (!/^\d+$/.test(matches)) throw new Error(`"${matches}" is not a number of matches`);
  const spokenRows: SpokenRow[] = [];
  const all = blank();
  const byVoice = new Map<string, Tally>();
  let otherQuestions = 0;
  for (const { record, info } of rows) {
    const { text = "", voice } = record;
    const spoken = readSpokenRow(record);
    if (typeof spoken === "string") throw new Error(`line ${info.lines}: ${spoken}`);
    spokenRows.push(spoken);
    const { expected } = spoken;
    const { done, asked } = hearAlone(spoken);
    const mistaken = done !== "none" && done !== expected;
    if (mistaken) console.log(`line ${info.lines}: "${text}" gave ${done}, expected ${expected}`);
    if (asked !== undefined && asked !== expected) otherQuestions += 1;

    const verdict = mistaken
      ? "wrong"
      : done === expected
        ? "right"
        : asked === expected
          ? "asked"
          : "refused";
    const own = (voice && byVoice.get(voice)) || blank();
    if (voice) byVoice.set(voice, own);
    for (const tally of [all, own]) {
      tally[expected === "none" ? "others" : verdict] += 1;
      if (expected === "none" && mistaken) tally.othersLogged += 1;
    }
  }
  for (const [voice, tally] of byVoice) console.log(`${voice}: ${lineOf(tally)}`);
  console.log(`${otherQuestions} questions showed a score that was not called`);
  const matchesPass = playMatches(spokenRows, Number(matches));
  console.log(lineOf(all));
  return meetsGoals(all) && matchesPass;
});
