import { canBePlaced, hourOf } from "../../rules/shots/bearing";
import { type Key, type KeyFault, pressKey, ringOf } from "../../rules/shots/keypad";
import { noTargetGives } from "../../rules/shots/scoring";
import type { ShotInput } from "../../rules/shots/shotChanges";
import { type Cell, createCell } from "./cell";
import type { Waiting } from "./waiting";

/** Why a shot that is logged as it was keyed may still not be the one that was meant. */
type Doubt = "belowOne" | "lateTenth";

type Wiring = {
  decimal: boolean;
  onShot(shot: ShotInput & { tenths: number }, doubt?: Doubt): void;
  onUndo(): void;
  /** `ring` was waiting when the key was pressed. */
  onFault(fault: KeyFault, ring: number | null): void;
  buzz(signal: "pending" | "tick"): void;
};

/** The shot that lifting the finger would log. */
type Slide = { tenths: number; innerTen: boolean; hour: number };

export type KeypadState = Waiting & {
  slide: Cell<Slide | null>;
  /** The bearing counts only on a key that completes a shot. */
  press(key: Key, bearing?: number): void;
  /** Shows where a finger that is still down has slid; no bearing ends that. */
  aim(key: Key, bearing: number | undefined): void;
};

/** Turns key presses into shots. */
export const openKeypad = (
  waiting: Waiting,
  { decimal, onShot, onUndo, onFault, buzz }: Wiring,
): KeypadState => {
  const { pending, late, isOverdue } = waiting;
  const slide = createCell<Slide | null>(null);
  return {
    ...waiting,
    slide,
    press: (key, bearing) => {
      if (key === "undo" && waiting.offerUndo()) return;
      const before = pending.get();
      const lateTenth = late.get() ? "lateTenth" : undefined;
      const { pending: next, shot, fault, undo } = pressKey(decimal, before, key, isOverdue());
      if (fault === "ringWaits") waiting.remind();
      else pending.set(next);
      if (shot)
        onShot(
          { ...shot, bearing, source: "keypad" },
          noTargetGives(shot) ? "belowOne" : lateTenth,
        );
      if (undo) onUndo();
      if (fault) onFault(fault, ringOf(before));
      if (!shot && !undo && !fault) buzz("pending");
    },
    aim: (key, bearing) => {
      if (bearing === undefined) return slide.set(null);
      const { shot } = pressKey(decimal, pending.get(), key, isOverdue());
      if (!shot || !canBePlaced(shot)) return slide.set(null);
      const hour = hourOf(bearing);
      if (hour === slide.get()?.hour) return;
      buzz("tick");
      slide.set({ innerTen: false, ...shot, hour });
    },
  };
};
