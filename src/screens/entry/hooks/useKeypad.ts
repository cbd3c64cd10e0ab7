import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWorkspace } from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import { DIGIT_KEYS, type Key } from "../../../rules/shots/keypad";
import type { ShotInput } from "../../../rules/shots/shotChanges";
import { buzz } from "../../../services/device/buzz";
import { onHardwareKey } from "../../../services/device/hardwareKeys";
import { type KeypadState, openKeypad } from "../../../services/keypad/keypad";
import { openWaiting } from "../../../services/keypad/waiting";
import { toAsciiDigits } from "../../../utils/typedNumbers";

export type { KeypadState };

type Wiring = {
  decimal: boolean;
  /** Whether a hardware keyboard types into this keypad now. */
  listening: boolean;
  /** `caution` says why the shot may not be the one that was meant. */
  onShot(shot: ShotInput, caution?: string): void;
  onUndo(): void;
  onReject(message: string): void;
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
  const format = useFormat();
  const { now } = useWorkspace();
  const [waiting] = useState(() => openWaiting(now));
  useEffect(() => () => waiting.pending.set(null), [waiting]);

  const keys = useMemo(
    () =>
      openKeypad(waiting, {
        decimal,
        onShot: (shot, doubt) =>
          onShot(
            shot,
            doubt && t(`keypad.doubts.${doubt}`, { score: format.score(shot.tenths, decimal) }),
          ),
        onUndo,
        onFault: (fault, ring) => onReject(t(`entry.faults.${fault}`, { ring })),
        buzz,
      }),
    [decimal, format, onShot, onUndo, onReject, t, waiting],
  );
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
