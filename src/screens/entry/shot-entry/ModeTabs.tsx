import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextTabs } from "../../../components";
import { usePreferences } from "../../../hooks";
import type { Preferences } from "../../../validation/records/preferences";
import type { KeypadState } from "../hooks/useKeypad";

const MODES = ["keypad", "voice", "plot", "scan"] as const;

const modesOf = ({ scanEnabled }: Preferences): Preferences["entryMode"][] =>
  MODES.filter((mode) => scanEnabled || mode !== "scan");

/** The remembered mode, unless Settings has since hidden it. */
export const modeOf = (preferences: Preferences): Preferences["entryMode"] =>
  modesOf(preferences).includes(preferences.entryMode) ? preferences.entryMode : "keypad";

export const showsKeys = (mode: Preferences["entryMode"]): boolean =>
  mode === "keypad" || mode === "voice";

export const ModeTabs = ({ settle }: Pick<KeypadState, "settle">): ReactElement => {
  const { t } = useTranslation();
  const [preferences, update] = usePreferences();
  return (
    <TextTabs
      tabs={modesOf(preferences).map((value) => ({ value, label: t(`entry.modes.${value}`) }))}
      value={modeOf(preferences)}
      onChange={(entryMode) =>
        showsKeys(entryMode) ? update({ entryMode }) : settle(() => update({ entryMode }))
      }
    />
  );
};
