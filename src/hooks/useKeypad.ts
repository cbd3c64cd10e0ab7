import { useCallback, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { DIGIT_KEYS, type Key, type Pending, pressKey } from "../rules/keypad";
import type { ShotInput } from "../rules/shotChanges";
import { buzz } from "../services/device/buzz";
import { onHardwareKey } from "../services/device/hardwareKeys";
import { toAsciiDigits } from "../utils/typedNumbers";

type Wiring = {
  decimal: boolean;
  /** Whether a hardware keyboard types into this keypad now. */
  listening: boolean;
  onShot(shot: ShotInput): void;
  onUndo(): void;
  onReject(message: string): void;
};

export type KeypadState = { pending: Pending; press(key: Key): void; clear(): void };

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
  const [pending, setPending] = useState<Pending>(null);
  // Two presses can come before one render, so the truth is kept outside React's state.
  const latest = useRef<Pending>(null);
  const hold = useCallback((next: Pending) => setPending((latest.current = next)), []);

  const press = useCallback(
    (key: Key) => {
      const { pending: next, shot, fault, undo } = pressKey(decimal, latest.current, key);
      hold(next);
      if (shot) onShot({ ...shot, source: "keypad" });
      if (undo) onUndo();
      if (fault) onReject(t(`entry.faults.${fault}`));
      if (!shot && !undo && !fault) buzz("pending");
    },
    [decimal, hold, onShot, onUndo, onReject, t],
  );

  useEffect(() => {
    if (!listening) return undefined;
    let afterPoint = false;
    return onHardwareKey((typed) => {
      const key = HARDWARE_KEYS[toAsciiDigits(typed).toLowerCase()];
      // Unless it confirms a whole 1, Enter belongs to the control that has the focus.
      const confirmsOne = !decimal && latest.current === "one";
      if (key === undefined || (key === "enter" && !confirmsOne)) return false;
      // In whole rings, the tenth of a typed "9.4" must not become a shot of its own.
      const strayTenth = afterPoint && !decimal && key !== "undo";
      afterPoint = key === ".";
      if (!strayTenth) press(key);
      return true;
    });
  }, [decimal, listening, press]);

  return { pending, press, clear: useCallback(() => hold(null), [hold]) };
};
