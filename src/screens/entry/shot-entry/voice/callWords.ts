import type { TFunction } from "i18next";
import type { Tone } from "../../../../components";
import type { Format } from "../../../../i18n/format";
import { nextUndo, type Undone } from "../../../../rules/session/moves";
import { openListOf } from "../../../../rules/session/running";
import { hourOf } from "../../../../rules/shots/bearing";
import { examplesOf } from "../../../../rules/spoken/examples";
import type { CalledShot } from "../../../../rules/spoken/phrases";
import type { Held } from "../../../../rules/spoken/turn";
import type { LastCall } from "../../../../services/voice/conversation";
import type { Language } from "../../../../validation/basics";
import type { RunningSession } from "../../../../validation/records/runningSession";

export type Wording = {
  t: TFunction;
  format: Format;
  language: Language;
  decimal: boolean;
  running(): RunningSession | undefined;
  said(undone: Undone, decimal: boolean): string;
};

export type CallWords = {
  /** What reads from a metre: "10.4", "9._" or "9.8?". */
  figure: string;
  figureTone: Tone;
  outcome: string;
  tone: Tone;
  /** What a tap would do, and the same as a question. */
  asked?: { label: string; question: string };
  /** How to answer, where the outcome's line holds the question. Or else the held shot's direction. */
  note?: string;
  /** That an earlier call gave way to this one. */
  dropped?: string;
};

const toneOf = (outcome: NonNullable<LastCall["outcome"]>): Tone => {
  if (["logged", "corrected", "undo"].includes(outcome)) return "normal";
  return ["underWay", "held", "doubted", "sighter"].includes(outcome) ? "caution" : "alarm";
};

/** The log turned the call down, and has said why. */
export const isTold = ({ outcome }: LastCall): boolean =>
  outcome === "notLogged" || outcome === "notUndone";

export const scoresIn = (shots: CalledShot[], { format, decimal }: Wording): string =>
  shots.map(({ tenths, innerTen = false }) => format.shot({ tenths, innerTen }, decimal)).join(" ");

/** The direction of the last of the shots, if it has one. */
const hourIn = (shots: CalledShot[] | undefined, { t }: Wording): string | undefined => {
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

export const heldScores = ({ awaits, shots }: Held, wording: Wording): string => {
  const scores = scoresIn(shots, wording);
  return awaits === "tenth" ? scores.replace(/\d$/, "_") : scores;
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
  if (outcome === "dropped" && dropped?.aim === "undo") return t("voice.outcomes.notUndone");
  if (outcome === "dropped") return droppedWords(dropped, wording) ?? t("voice.outcomes.notLogged");
  if (outcome && outcome !== "held" && outcome !== "undo")
    return withHour(
      t(`voice.outcomes.${outcome}`),
      toneOf(outcome) === "alarm" ? [] : shots,
      wording,
    );
  if (!held) return t("voice.hint", { example: examples[decimal ? "decimal" : "wholeRings"] });
  if (held.awaits === "tenth") return t("keypad.hints.tenth");
  return t(`voice.awaits.${held.awaits}`, { yes: examples.yes });
};

const nameOf = (undone: Undone, { t, format, decimal, said }: Wording): string => {
  if (undone.kind === "several") return t("common.shots", undone);
  if (undone.kind !== "added") return said(undone, decimal);
  return `${t(`undone.name.${undone.list}`, undone)}: ${format.bareShot(undone.shot, decimal)}`;
};

/** A question about a logged shot names it. */
const changeAsked = ({ aim, shots }: Held, wording: Wording): string | undefined => {
  const { t } = wording;
  const running = wording.running();
  if (aim === "new" || !running) return undefined;
  const undone = nextUndo(running, running.activeAt)?.undone;
  if (aim === "undo") return t("voice.askUndo", { change: undone ? nameOf(undone, wording) : "" });
  const list = openListOf(running);
  const logged = running.session[list];
  return t(`voice.askChange.${list}`, {
    number: [...new Set([logged.length - shots.length + 1, logged.length])].join("-"),
    from: scoresIn(
      logged.slice(-shots.length).map(({ tenths }) => ({ tenths })),
      wording,
    ),
    to: scoresIn(shots, wording),
  });
};

/** How the latest call is shown. */
export const wordCall = (call: LastCall, wording: Wording): CallWords => {
  const { held, shots, outcome, dropped } = call;
  const tone = outcome ? toneOf(outcome) : held ? "caution" : "muted";
  const score = held && heldScores(held, wording);
  const failed = tone === "alarm" && !shots;
  const words: CallWords = {
    figure: score || (shots ? scoresIn(shots, wording) : failed ? "--" : "_"),
    figureTone: held ? "caution" : tone,
    outcome: outcomeOf(call, wording),
    tone,
    note: hourIn(held?.shots, wording),
    dropped: outcome === "dropped" ? undefined : droppedWords(dropped, wording),
  };
  if (held?.awaits !== "answer" && held?.awaits !== "tap") return words;

  const change = changeAsked(held, wording);
  return {
    ...words,
    ...(change && { outcome: change, note: words.outcome, tone: "caution" }),
    figure: `${score}?`,
    asked: {
      label: change ?? wording.t("voice.confirm", { score }),
      question: change ?? wording.t("voice.question", { score }),
    },
  };
};
