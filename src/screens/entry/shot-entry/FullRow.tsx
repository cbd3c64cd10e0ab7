import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components";
import { usePreferences, useWorkspace } from "../../../hooks";
import { moreShots } from "../../../rules/session/running";
import type { KeypadState } from "../hooks/useKeypad";
import { useLogged } from "../hooks/useLogged";
import { FinishButton } from "./FinishButton";
import { useLive } from "./live";
import { modeOf } from "./ModeTabs";

/** Takes the mode tabs' place at the planned count. Scan stays, since it can still check the shots. */
export const FullRow = ({ keys }: { keys: KeypadState }): ReactElement => {
  const { t } = useTranslation();
  const { logbook } = useWorkspace();
  const unwrap = useLogged();
  const count = moreShots(useLive().session);
  const [preferences, update] = usePreferences();
  const other = modeOf(preferences) === "scan" ? "keypad" : "scan";
  return (
    <View className="h-[50px] flex-row gap-1">
      {count > 0 && (
        <Button
          label={t("entry.moreShots", { count })}
          size="small"
          onPress={() => unwrap(logbook.addMoreShots())}
          className="shrink grow"
        />
      )}
      <FinishButton full keys={keys} />
      {preferences.scanEnabled && (
        <Button
          label={t(`entry.modes.${other}`)}
          size="small"
          onPress={() => keys.settle(() => update({ entryMode: other }))}
        />
      )}
    </View>
  );
};
