import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated from "react-native-reanimated";
import { AppText, Button, ConfirmButton, flash } from "../../../components";
import { Keypad } from "../keypad/Keypad";
import { KeypadPrompt } from "../keypad/KeypadPrompt";
import { useKeypad } from "../hooks/useKeypad";
import { useLogged } from "../hooks/useLogged";
import { usePreferences, useWorkspace } from "../../../hooks";
import { useRejection } from "../hooks/useRejection";
import { useFormat } from "../../../i18n/format";
import type { ShotInput } from "../../../rules/shots/shotChanges";
import { buzz } from "../../../services/device/buzz";
import type { ShotList } from "../../../validation/records/runningSession";
import type { Session } from "../../../validation/records/session";

type Props = {
  session: Session;
  list: ShotList;
  /** The shot to change; one past the last adds a shot. */
  index: number;
  onDone(): void;
};

/** Replaces, inserts before or deletes one shot, on the same keypad and rules as at the line. */
export const ShotEditor = ({ session, list, index, onDone }: Props): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const { logbook } = useWorkspace();
  const [{ leftThumb }] = usePreferences();
  const [inserting, setInserting] = useState(false);
  const { reject, shake } = useRejection();
  const unwrap = useLogged(reject);
  const { decimal } = session;
  const shot = session[list][index];
  const number = index + 1;
  const name = t(`corrections.name.${list}`, {
    number,
    score: shot ? format.shot(shot, decimal) : "-",
  });

  const change = (remove: number, insert: ShotInput[]): void => {
    const changed = unwrap(logbook.change(session.id, { list, index, remove, insert }));
    if (!changed) return;
    const result = insert.length > 0 ? changed[list][index] : undefined;
    const now =
      result && t(`corrections.name.${list}`, { number, score: format.shot(result, decimal) });
    buzz("accept");
    flash(
      now ? t("corrections.saved", { shot: now }) : t("corrections.deleted", { shot: name }),
      "success",
    );
    onDone();
  };
  const keys = useKeypad({
    decimal,
    listening: true,
    onShot: (typed) => change(shot && !inserting ? 1 : 0, [typed]),
    onUndo: onDone,
    onReject: reject,
  });

  return (
    <Animated.View style={shake}>
      <View className="gap-1.5 border-t-2 border-phosphor py-2">
        <View className="flex-row items-center gap-1.5">
          <AppText role="heading" aria-level={2} upper className="flex-1">
            {name}
          </AppText>
          {shot && (
            <Button
              label={t("corrections.insert")}
              on={inserting}
              onPress={() => setInserting(!inserting)}
              className="max-w-[40%]"
            />
          )}
          {shot && (
            <ConfirmButton
              label={t("common.delete")}
              question={t("corrections.deleteQuestion", { shot: name })}
              onPress={() => change(1, [])}
            />
          )}
        </View>
        <View className="h-14 flex-row items-center gap-2">
          <KeypadPrompt decimal={decimal} keys={keys} />
          <Button label={t("common.cancel")} onPress={() => keys.press("undo")} />
        </View>
        <View className="h-[226px]">
          <Keypad decimal={decimal} leftThumb={leftThumb} keys={keys} />
        </View>
      </View>
    </Animated.View>
  );
};
