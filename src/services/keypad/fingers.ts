import { bearingOfSlide, type Point } from "../../rules/shots/bearing";
import type { Key } from "../../rules/shots/keypad";
import { createSignal } from "../store/signal";

/** A key, and the way that its finger has slid off it. */
type Stroke = { key: Key; bearing?: number };

/** The fingers that are down on a keypad. Each keeps the key that it landed on, wherever it slides. */
export type Fingers = {
  land(id: number, at: Point, key: Key): void;
  slide(id: number, to: Point): Stroke | undefined;
  /** Keys count in the order pressed: those still held from before go first, and lift no more. */
  lift(id: number, at: Point): Stroke[];
  cancel(id: number): void;
  isDown(key: Key): boolean;
  subscribe(listener: () => void): () => void;
};

export const followFingers = (): Fingers => {
  const { emit, subscribe } = createSignal();
  let down: (Stroke & { id: number; from: Point })[] = [];
  const keep = (fingers: typeof down): void => {
    down = fingers;
    emit();
  };
  const others = (id: number): typeof down => down.filter((finger) => finger.id !== id);
  const slide: Fingers["slide"] = (id, { x, y }) => {
    const finger = down.find((each) => each.id === id);
    if (finger) finger.bearing = bearingOfSlide({ x: x - finger.from.x, y: y - finger.from.y });
    return finger;
  };
  return {
    land: (id, from, key) => keep([...others(id), { id, from, key }]),
    slide,
    lift: (id, at) => {
      slide(id, at);
      const strokes = down.slice(0, down.findIndex((finger) => finger.id === id) + 1);
      keep(down.slice(strokes.length));
      return strokes;
    },
    cancel: (id) => keep(others(id)),
    isDown: (key) => down.some((finger) => finger.key === key),
    subscribe,
  };
};
