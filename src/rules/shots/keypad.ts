export const DIGIT_KEYS = ["0", "1", "2", "3", "4", "5", "6", "7", "8", "9"] as const;

/** `typed1` is the 1 of a hardware keyboard, which has no key for 10, and `enter` is its Enter. */
export type Key = (typeof DIGIT_KEYS)[number] | "10" | "." | "X" | "undo" | "typed1" | "enter";

/** Nothing, a 1 that may yet become 10, or a ring that waits for its tenth. */
export type Pending = null | "one" | number;

export const ringOf = (pending: Pending): number | null => (pending === "one" ? 1 : pending);

/** A tenth follows its ring within seconds, and the next shot takes twice this long at least. */
export const RING_WAIT_MS = 15_000;

export type KeyFault = "ringFirst" | "ringWaits" | "tenthExpected" | "outOfRange" | "tenthLeftOut";

export type Pressed = {
  pending: Pending;
  shot?: { tenths: number; innerTen?: boolean };
  fault?: KeyFault;
  /** Take back the last change to the session. */
  undo?: true;
};

type ScoreKey = Exclude<Key, "undo">;

const pressDecimal = (pending: Pending, key: ScoreKey): Pressed => {
  if (key === "X" || key === "enter") return { pending };
  if (key === "10")
    return pending === null ? { pending: 10 } : { pending: 10, fault: "tenthExpected" };
  if (key === ".")
    return pending === null
      ? { pending, fault: "ringFirst" }
      : { pending: pending === "one" ? 1 : pending };
  const digit = key === "typed1" ? 1 : Number(key);
  if (pending === null) return { pending: digit === 1 ? "one" : digit };
  if (pending === "one") return { pending: 10 + digit };
  return pending > 10
    ? { pending: null, fault: "outOfRange" }
    : { pending: null, shot: { tenths: pending * 10 + digit } };
};

const pressWhole = (pending: Pending, key: ScoreKey): Pressed => {
  const ring = (value: number): Pressed => ({ pending: null, shot: { tenths: value * 10 } });
  if (key === ".") return { ...(pending === "one" ? ring(1) : { pending }), fault: "tenthLeftOut" };
  if (pending === "one") {
    if (key === "0" || key === "enter") return ring(key === "0" ? 10 : 1);
    return { pending: null, fault: "outOfRange" };
  }
  if (key === "enter") return { pending };
  if (key === "typed1") return { pending: "one" };
  return key === "X" ? { pending: null, shot: { tenths: 100, innerTen: true } } : ring(Number(key));
};

/**
 * Whole rings take one press, and decimals two: the ring, then the tenth. A digit does not complete
 * an `overdue` ring, since it may as well begin the next shot.
 */
export const pressKey = (
  decimal: boolean,
  pending: Pending,
  key: Key,
  overdue = false,
): Pressed => {
  if (key === "undo") return pending === null ? { pending, undo: true } : { pending: null };
  const pressed = decimal ? pressDecimal(pending, key) : pressWhole(pending, key);
  const mayBeginAShot = key !== "." && key !== "enter";
  return overdue && mayBeginAShot && !pressed.fault ? { pending, fault: "ringWaits" } : pressed;
};
