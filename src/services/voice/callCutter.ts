import { plainText } from "../../rules/spoken/plainText";
import { hasScores, LONGEST_CALL, type SpokenCall } from "../../rules/spoken/readCall";

/** A call is over once its words have not changed for this long. */
export const SETTLE_MS = 1500;

/** For this long after a settled call, other words are a second opinion and not the next call. */
const SECOND_OPINION_MS = 3000;

/** The recogniser ended the call, its words stopped changing, or the run stopped under it. */
type Ending = "final" | "settled" | "cutOff";

type Wiring = {
  read(text: string): SpokenCall | undefined;
  /** The words of the call under way, or none where the recogniser has withdrawn them. */
  onWords(text: string): void;
  onCall(texts: string[], ending: Ending): void;
  /** The recogniser changed its mind about a call that has been handed on. */
  onSecondOpinion(texts: string[]): void;
  expectsMore(): boolean;
};

export type CallCutter = {
  hear(hypotheses: string[], final: boolean): void;
  /** Hands on the call under way, if there is one, as cut off. */
  flush(): void;
  /** Flushes, and takes the next transcript as a new one. */
  reset(): void;
};

/** A word can end before a space, and on either side of a Chinese, Japanese or Korean character. */
const WORD_END = /\S(?=\s|$|[\u3001-\ud7af])|[\u3001-\ud7af]/g;

/** Cuts a recogniser's ever-changing transcripts into calls, and hands on each exactly once. */
export const openCallCutter = ({
  read,
  onWords,
  onCall,
  onSecondOpinion,
  expectsMore,
}: Wiring): CallCutter => {
  /** The latest transcript, the part of it that has been handed on, and the part that has not. */
  let transcript = "";
  let spent = "";
  let pending = "";
  let alternatives: string[] = [];
  let settling: ReturnType<typeof setTimeout> | undefined;
  let secondOpinion: ReturnType<typeof setTimeout> | undefined;

  const meaningOf = (text: string): string => {
    const call = read(text);
    return hasScores(call)
      ? JSON.stringify([call.kind, call.shots, call.corrects, call.doubt])
      : plainText(text);
  };

  /** What follows the spent part, also where that was respelt: "Nine" becomes "9". */
  const afterSpent = (text: string): string | undefined => {
    if (spent === "") return text;
    const meaning = meaningOf(spent);
    const ends = [...text.slice(0, LONGEST_CALL).matchAll(WORD_END)].map(({ index }) => index + 1);
    const end = ends.reverse().find((at) => meaningOf(text.slice(0, at)) === meaning);
    return end === undefined ? undefined : text.slice(end);
  };

  const forget = (): void => {
    clearTimeout(secondOpinion);
    secondOpinion = undefined;
    transcript = spent = "";
  };

  const commit = (ending: Ending): void => {
    const texts = [pending, ...alternatives];
    const heard = texts.some((text) => text !== "");
    clearTimeout(settling);
    pending = "";
    alternatives = [];
    if (ending === "final") forget();
    else if (heard) {
      spent = transcript;
      clearTimeout(secondOpinion);
      secondOpinion = setTimeout(() => (secondOpinion = undefined), SECOND_OPINION_MS);
    }
    if (heard) onCall(texts, ending);
  };

  const take = (text: string, others: string[], final: boolean): void => {
    const fresh = afterSpent(text);
    transcript = text;
    // New speech begins with an interim result, and a transcript may start afresh with it.
    const goesOn = !final && expectsMore();
    if (fresh === undefined && secondOpinion !== undefined && pending === "" && !goesOn) {
      spent = text;
      onSecondOpinion([text, ...others]);
      return;
    }
    if (fresh === undefined) spent = "";
    const words = plainText(fresh ?? text) === "" ? "" : (fresh ?? text).trim();
    alternatives = words === "" ? [] : others.flatMap((other) => afterSpent(other) ?? []);
    if (words === pending) return;
    pending = words;
    clearTimeout(settling);
    if (pending !== "") settling = setTimeout(() => commit("settled"), SETTLE_MS);
    onWords(pending);
  };

  return {
    hear: (hypotheses, final) => {
      const [text = "", ...others] = hypotheses.map((one) =>
        plainText(one) === "" ? "" : one.trim(),
      );
      // An empty final still ends the call that its interim results spelt out.
      if (text !== "") take(text, others, final);
      else if (final && transcript === "") alternatives = others;
      if (final) commit("final");
    },
    flush: () => commit("cutOff"),
    reset: () => {
      commit("cutOff");
      forget();
    },
  };
};
