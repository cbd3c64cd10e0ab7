import type { TFunction } from "i18next";
import type { Tone } from "../../../../components";
import type { Format } from "../../../../i18n/format";
import type { Undone } from "../../../../rules/session/moves";
import { hourOf } from "../../../../rules/shots/bearing";
import { examplesOf } from "../../../../rules/spoken/examples";
import type { CalledShot } from "../../../../rules/spoken/phrases";
import type { Held } from "../../../../rules/spoken/turn";
import type { LastCall } from "../../../../services/voice/conversation";
import type { Language } from "../../../../validation/basics";

export type Wording = {
  t: TFunction;
  format: Format;
  language: Language;
  decimal: boolean;
  said(undone: Undone, decimal: boolean): string;
};

export type CallWords = {
  /** What reads from a metre: "10.4", "9._" or "9.8?". */
  figure: string;
  figureTone: Tone;
  outcome: string;
  tone: Tone;
  /** The scores that a tap would log. */
  asked?: string;
  /** That an earlier call gave way to this one. */
  dropped?: string;
};

const TONES: Record<NonNullable<LastCall["outcome"]>, Tone> = {
  underWay: "caution",
  held: "caution",
  doubted: "caution",
  logged: "normal",
  sighter: "caution",
  corrected: "normal",
  undo: "normal",
  dropped: "alarm",
  notLogged: "alarm",
  notUndone: "alarm",
  notUnderstood: "alarm",
  wholeRings: "alarm",
  cutOff: "alarm",
  noShot: "alarm",
};

/** The log turned the call down, and has said why. */
export const isTold = ({ outcome }: LastCall): boolean =>
  outcome === "notLogged" || outcome === "notUndone";

export const scoresIn = (shots: CalledShot[], { format, decimal }: Wording): string =>
  shots.map(({ tenths, innerTen = false }) => format.shot({ tenths, innerTen }, decimal)).join(" ");

/** The direction of the last of the shots, if it has one. */
export const hourIn = (shots: CalledShot[] | undefined, { t }: Wording): string | undefined => {
  const last = shots?.at(-1);
  return last?.bearing === undefined || last.tenths < 10
    ? undefined
    : t("plot.clock", { clock: hourOf(last.bearing) });
};

export const withHour = (
  words: string,
  shots: CalledShot[] | undefined,
  wording: Wording,
): string => [words, hourIn(shots, wording)].filter(Boolean).join(", ");

const heldScores = ({ form, shots }: Held, wording: Wording): string => {
  const scores = scoresIn(shots, wording);
  return form === "ring" ? scores.replace(/\d$/, "_") : scores;
};

export const droppedWords = (held: Held | undefined, wording: Wording): string | undefined =>
  held?.shots.length
    ? wording.t("voice.outcomes.dropped", { score: heldScores(held, wording) })
    : undefined;

const outcomeOf = (call: LastCall, wording: Wording): string => {
  const { outcome, held, shots, dropped, undone } = call;
  const { t, language, decimal } = wording;
  const examples = examplesOf(language);
  if (undone) return wording.said(undone, decimal);
  if (outcome === "dropped") return droppedWords(dropped, wording) ?? t("voice.outcomes.notLogged");
  if (outcome && outcome !== "held" && outcome !== "undo")
    return withHour(
      t(`voice.outcomes.${outcome}`),
      TONES[outcome] === "alarm" ? [] : shots,
      wording,
    );
  if (!held) return t("voice.hint", { example: examples[decimal ? "decimal" : "wholeRings"] });
  if (held.form === "ring") return t("keypad.hints.tenth");
  if (held.form === "correction") return t("voice.outcomes.correction");
  return t(`voice.outcomes.${held.aim === "last" ? "askedLast" : "asked"}`, { yes: examples.yes });
};

/** How the latest call is shown. */
export const wordCall = (call: LastCall, wording: Wording): CallWords => {
  const { held, shots, outcome, dropped } = call;
  const tone = outcome ? TONES[outcome] : held ? "caution" : "muted";
  const waiting = held && heldScores(held, wording);
  const asked = held?.form === "question" ? waiting : undefined;
  const failed = tone === "alarm" && !shots;
  return {
    figure: asked
      ? `${asked}?`
      : waiting || (shots ? scoresIn(shots, wording) : failed ? "--" : "_"),
    figureTone: held ? "caution" : tone,
    outcome: outcomeOf(call, wording),
    tone,
    asked,
    dropped: outcome === "dropped" ? undefined : droppedWords(dropped, wording),
  };
};
