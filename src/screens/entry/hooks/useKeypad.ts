import { useCallback, useEffect, useMemo, useState, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { DIGIT_KEYS, type Key, type Pending, pressKey } from "../../../rules/shots/keypad";
import type { ShotInput } from "../../../rules/shots/shotChanges";
import { buzz } from "../../../services/device/buzz";
import { onHardwareKey } from "../../../services/device/hardwareKeys";
import { createSignal } from "../../../services/store/signal";
import { toAsciiDigits } from "../../../utils/typedNumbers";

type Wiring = {
  decimal: boolean;
  /** Whether a hardware keyboard types into this keypad now. */
  listening: boolean;
  onShot(shot: ShotInput): void;
  onUndo(): void;
  onReject(message: string): void;
};

/** Kept outside React's state: two presses can come before one render, and few parts show it. */
type PendingCell = {
  get(): Pending;
  set(next: Pending): void;
  subscribe(listener: () => void): () => void;
};

export type KeypadState = { pending: PendingCell; press(key: Key): void; clear(): void };

const createPendingCell = (): PendingCell => {
  const { emit, subscribe } = createSignal();
  let value: Pending = null;
  return {
    subscribe,
    get: () => value,
    set: (next) => {
      value = next;
      emit();
    },
  };
};

export const usePending = ({ pending }: KeypadState): Pending =>
  useSyncExternalStore(pending.subscribe, pending.get);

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
  const [pending] = useState(createPendingCell);
  const clear = useCallback(() => pending.set(null), [pending]);

  const press = useCallback(
    (key: Key) => {
      const { pending: next, shot, fault, undo } = pressKey(decimal, pending.get(), key);
      pending.set(next);
      if (shot) onShot({ ...shot, source: "keypad" });
      if (undo) onUndo();
      if (fault) onReject(t(`entry.faults.${fault}`));
      if (!shot && !undo && !fault) buzz("pending");
    },
    [decimal, pending, onShot, onUndo, onReject, t],
  );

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

  return useMemo(() => ({ pending, press, clear }), [clear, pending, press]);
};
