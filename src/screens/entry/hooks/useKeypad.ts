import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { canBePlaced, hourOf } from "../../../rules/shots/bearing";
import { DIGIT_KEYS, type Key, type Pending, pressKey } from "../../../rules/shots/keypad";
import type { ShotInput } from "../../../rules/shots/shotChanges";
import { buzz } from "../../../services/device/buzz";
import { onHardwareKey } from "../../../services/device/hardwareKeys";
import { toAsciiDigits } from "../../../utils/typedNumbers";
import { type Cell, createCell } from "./cell";

type Wiring = {
  decimal: boolean;
  /** Whether a hardware keyboard types into this keypad now. */
  listening: boolean;
  onShot(shot: ShotInput): void;
  onUndo(): void;
  onReject(message: string): void;
};

/** The shot that lifting the finger would log. */
type Slide = { tenths: number; innerTen: boolean; hour: number };

type Cells = {
  pending: Cell<Pending>;
  slide: Cell<Slide | null>;
  /** A spoken score, as shown, that waits for a yes. Finish asks about it, as about a ring. */
  asked: Cell<string | null>;
};

export type KeypadState = Cells & {
  /** The bearing counts only on a key that completes a shot. */
  press(key: Key, bearing?: number): void;
  /** Shows where a finger that is still down has slid; no bearing ends that. */
  aim(key: Key, bearing: number | undefined): void;
  clear(): void;
  /** Lets the handler take Undo first, which it does by returning true. */
  beforeUndo(handler: () => boolean): () => void;
};

const HARDWARE_KEYS: Record<string, Key> = {
  ...Object.fromEntries(DIGIT_KEYS.map((digit) => [digit, digit])),
  "1": "typed1",
  ".": ".",
  ",": ".",
  "+": "10",
  x: "X",
  backspace: "undo",
  enter: "enter",
};

export const useKeypad = ({
  decimal,
  listening,
  onShot,
  onUndo,
  onReject,
}: Wiring): KeypadState => {
  const { t } = useTranslation();
  const [{ cells, undoTakers }] = useState(() => ({
    cells: {
      pending: createCell<Pending>(null),
      slide: createCell<Slide | null>(null),
      asked: createCell<string | null>(null),
    },
    undoTakers: new Set<() => boolean>(),
  }));

  const keys = useMemo((): KeypadState => {
    const { pending, slide } = cells;
    return {
      ...cells,
      press: (key, bearing) => {
        if (key === "undo" && [...undoTakers].some((take) => take())) return;
        const { pending: next, shot, fault, undo } = pressKey(decimal, pending.get(), key);
        pending.set(next);
        if (shot) onShot({ ...shot, bearing, source: "keypad" });
        if (undo) onUndo();
        if (fault) onReject(t(`entry.faults.${fault}`));
        if (!shot && !undo && !fault) buzz("pending");
      },
      aim: (key, bearing) => {
        const { shot } = pressKey(decimal, pending.get(), key);
        if (bearing === undefined || !shot || !canBePlaced(shot)) return slide.set(null);
        const hour = hourOf(bearing);
        if (hour === slide.get()?.hour) return;
        buzz("tick");
        slide.set({ innerTen: false, ...shot, hour });
      },
      clear: () => pending.set(null),
      beforeUndo: (handler) => {
        undoTakers.add(handler);
        return () => void undoTakers.delete(handler);
      },
    };
  }, [cells, decimal, onShot, onUndo, onReject, t, undoTakers]);
  const { pending, press } = keys;

  useEffect(() => {
    if (!listening) return undefined;
    let afterPoint = false;
    return onHardwareKey((typed) => {
      const key = HARDWARE_KEYS[toAsciiDigits(typed).toLowerCase()];
      // Unless it confirms a whole 1, Enter belongs to the control that has the focus.
      const confirmsOne = !decimal && pending.get() === "one";
      if (key === undefined || (key === "enter" && !confirmsOne)) return false;
      // In whole rings, the tenth of a typed "9.4" must not become a shot of its own.
      const strayTenth = afterPoint && !decimal && key !== "undo";
      afterPoint = key === ".";
      if (!strayTenth) press(key);
      return true;
    });
  }, [decimal, listening, pending, press]);

  return keys;
};
