import { type Dialogue, goingOn, joined, mayBeTail, type Utterance } from "./pauses";
import { hasScores, readCall } from "./readCall";
import { carryOut, drop, type Held, hold, type Setting, takeTurn, type Turn } from "./turn";
import { doubted, weigh } from "./weigh";

export type Step = Dialogue & Turn;

/** Takes one utterance: an answer, a call, or a piece of one. A hesitation gives no step. */
export const hear = (
  dialogue: Dialogue,
  utterance: Utterance,
  setting: Setting,
): Step | undefined => {
  const { held, latest, open } = dialogue;
  const { texts, endedAt, cutOff } = utterance;
  if (held?.awaits === "answer") {
    const answer = readCall(texts[0] ?? "", setting)?.kind;
    if (answer === "yes") return carryOut(held, endedAt, true);
    if (answer === "no") return drop(held, endedAt);
  }

  const alone = weigh(texts, setting);
  // A whole ring is one short word, and is often misheard as "um" or "okay".
  if (alone?.kind === "hesitation" && setting.decimal) return undefined;
  const whole = goingOn(dialogue, utterance, alone, setting);
  const tail = hasScores(alone) && mayBeTail(dialogue, alone, utterance, setting);
  const words =
    open && whole
      ? { ...open, endedAt, cutOff, texts: joined(open.texts, " ", texts) }
      : { ...utterance, before: { held, latest } };
  const turn = takeTurn(words.before, whole ?? (tail ? doubted(alone) : alone), words, setting);
  // Words may be missing after a cut, so nothing goes on from one.
  return turn.edit || turn.outcome === "dropped" || cutOff ? turn : { ...turn, open: words };
};

/** A held call's time is up. No "o'clock" came, no tenth, or no answer. */
export const lapse = (held: Held, at: number): Step => {
  if (held.awaits === "hour") return carryOut(held, at, true);
  const turn = hold(held, held.awaits === "tenth" ? "answer" : "tap", at);
  return { ...turn, latest: { at, logged: 0, closed: true } };
};

/** The keypad now holds this ring, which a spoken tenth can complete. */
export const keyedRing = (ring: number, at: number): Dialogue => ({
  held: {
    aim: "new",
    shots: [{ tenths: ring * 10 }],
    awaits: "tenth",
    until: Infinity,
    keyed: true,
  },
  open: { texts: [String(ring)], startedAt: at, endedAt: at, cutOff: false, before: {} },
});
