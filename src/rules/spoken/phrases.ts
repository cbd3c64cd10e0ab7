import type { Token } from "./tokens";
import type { Vocabulary } from "./vocabulary";

export type CalledShot = { tenths: number; innerTen?: true; bearing?: number };

/**
 * One score's worth of tokens. `bare` is a ring with neither a tenth nor a unit, and `open` is one
 * that ends on the decimal word.
 */
export type Phrase = {
  shot: CalledShot;
  form: "decimal" | "open" | "bare" | "ring" | "miss";
  head: Token;
};

/** Whether two numbers in a row could be something else: 17, 90, "a nine", "two tens" or the one shot "ten X". */
const runTogether = (first: Token, second: Token, decimal: boolean, words: Vocabulary): boolean => {
  if (second.gap === "pause" || second.miss) return false;
  if (second.gap === "none" || (first.article && !(first.alike && decimal))) return true;
  if (second.innerTen && first.ring === 10) return true;
  if (second.ringNoun) return !first.ringNoun;
  if (first.figures && second.figures) return false;
  if (first.ring === 10) return (second.tenth ?? -1) >= (words.teensFrom ?? Infinity);
  return words.eastAsian === true && first.ring !== 0 && second.ring === 10;
};

/** Groups tokens into scores, or gives undefined where one is left over. */
export const phrasesOf = (
  tokens: Token[],
  decimal: boolean,
  words: Vocabulary,
): Phrase[] | undefined => {
  const rest = [...tokens];
  const take = (wanted: boolean | undefined): boolean => Boolean(wanted && rest.shift());
  const phrases: Phrase[] = [];
  for (let head = rest.shift(); head; head = rest.shift()) {
    const [next, after] = rest;
    const last = phrases.at(-1);
    const undirected = last?.shot.bearing === undefined ? last : undefined;
    if (undirected?.form === "bare" && runTogether(undirected.head, head, decimal, words))
      return undefined;
    const tenths = (head.ring ?? 0) * 10;
    const halved = head.half ? next?.ring : next?.half && head.ring;

    if (head.bearing !== undefined && undirected) {
      undirected.shot.bearing = head.bearing;
    } else if (head.miss) {
      phrases.push({ head, form: "miss", shot: { tenths: 0 } });
    } else if (head.innerTen && !decimal) {
      take(next?.unit);
      phrases.push({ head, form: "ring", shot: { tenths: 100, innerTen: true } });
    } else if (halved !== undefined) {
      rest.shift();
      phrases.push({ head, form: "decimal", shot: { tenths: halved * 10 + 5 } });
    } else if (head.ring === undefined && !(decimal && last && head.tenth !== undefined)) {
      return undefined;
    } else if (head.tenth !== undefined && take(next?.tenthsUnit)) {
      phrases.push({ head, form: "decimal", shot: { tenths: head.tenth } });
    } else if (next?.point && after?.tenth !== undefined && !(next.unit && after.gap === "pause")) {
      rest.splice(0, 2);
      take(rest[0]?.unit ?? rest[0]?.tenthsUnit);
      phrases.push({ head, form: "decimal", shot: { tenths: tenths + after.tenth } });
    } else if (take(next?.unit && !(decimal && next.point))) {
      phrases.push({ head, form: "ring", shot: { tenths } });
    } else {
      phrases.push({ head, form: take(next?.point) ? "open" : "bare", shot: { tenths } });
    }
  }
  return phrases;
};
