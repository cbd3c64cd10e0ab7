import { plainText } from "../../rules/spoken/plainText";
import { type SpokenCall, LONGEST_CALL } from "../../rules/spoken/readCall";

/** A call is over once its words have not changed for this long. */
export const SETTLE_MS = 1500;

/** For this long after a settled call, other words are a second opinion and not the next call. */
const SECOND_OPINION_MS = 3000;

type Wiring = {
  read(text: string): SpokenCall;
  /** The words of the call under way. */
  onWords(text: string): void;
  /** `final` says that the recogniser itself ended the call. */
  onCall(text: string, final: boolean): void;
  /** The recogniser changed its mind about a call that has been handed on. */
  onDoubt(text: string): void;
};

export type CallCutter = {
  hear(transcript: string, final: boolean): void;
  /** Hands on the call under way, if there is one. */
  flush(): void;
  /** Flushes, and takes the next transcript as a new one. */
  reset(): void;
};

/** A word can end before a space, and on either side of a Chinese, Japanese or Korean character. */
const WORD_END = /\S(?=\s|$|[\u3001-\ud7af])|[\u3001-\ud7af]/g;

/** Cuts a recogniser's ever-changing transcripts into calls, and hands on each exactly once. */
export const openCallCutter = ({ read, onWords, onCall, onDoubt }: Wiring): CallCutter => {
  /** The latest transcript, the part of it that has been handed on, and the part that has not. */
  let transcript = "";
  let spent = "";
  let pending = "";
  let settling: ReturnType<typeof setTimeout> | undefined;
  let secondOpinion: ReturnType<typeof setTimeout> | undefined;

  const meaningOf = (text: string): string => JSON.stringify(read(text) ?? plainText(text));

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

  const commit = (final: boolean): void => {
    const call = pending;
    clearTimeout(settling);
    pending = "";
    if (final) forget();
    else if (call !== "") {
      spent = transcript;
      clearTimeout(secondOpinion);
      secondOpinion = setTimeout(() => (secondOpinion = undefined), SECOND_OPINION_MS);
    }
    if (call !== "") onCall(call, final);
  };

  const take = (text: string): void => {
    const fresh = afterSpent(text);
    transcript = text;
    if (fresh === undefined && secondOpinion !== undefined && pending === "") {
      spent = text;
      onDoubt(text);
      return;
    }
    if (fresh === undefined) spent = "";
    const words = (fresh ?? text).trim();
    if (words === pending) return;
    pending = plainText(words) === "" ? "" : words;
    clearTimeout(settling);
    if (pending === "") return;
    settling = setTimeout(() => commit(false), SETTLE_MS);
    onWords(pending);
  };

  return {
    hear: (text, final) => {
      // An empty final still ends the call that its interim results spelt out.
      if (plainText(text) !== "") take(text.trim());
      if (final) commit(true);
    },
    flush: () => commit(false),
    reset: () => {
      commit(false);
      forget();
    },
  };
};
