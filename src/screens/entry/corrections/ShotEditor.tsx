import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Animated, StyleSheet, View } from "react-native";
import { AppText, Button, ConfirmButton, flash, TextTabs } from "../../../components";
import { usePreferences, useWorkspace } from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import { hasRoom } from "../../../rules/session/running";
import { clockOf } from "../../../rules/shots/group";
import type { ShotInput, ShotPlace } from "../../../rules/shots/shotChanges";
import { buzz } from "../../../services/device/buzz";
import type { Logged } from "../../../services/logbook/logbook";
import type { Session, Shot } from "../../../validation/records/session";
import { useKeypad } from "../hooks/useKeypad";
import { useLogged } from "../hooks/useLogged";
import { useRejection } from "../hooks/useRejection";
import { Keypad } from "../keypad/Keypad";
import { KeypadPrompt } from "../keypad/KeypadPrompt";
import { NoRoom } from "./NoRoom";
import { Replot } from "./Replot";
import { ShotActions } from "./ShotActions";

type Props = {
  session: Session;
  /** The shot to change; one past the last adds a shot. */
  place: ShotPlace;
  onDone(): void;
};

type Tab = "keypad" | "plot" | "more";

// Three quarters of the screen, within what the keys need and what a thumb can use.
const styles = StyleSheet.create({ room: { flex: 3, minHeight: 376, maxHeight: 520 } });

/** Replaces, inserts before or deletes one shot, on the same keypad and face as at the line. */
export const ShotEditor = ({ session, place, onDone }: Props): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const { logbook } = useWorkspace();
  const [{ leftThumb }] = usePreferences();
  const [inserting, setInserting] = useState(false);
  const [tab, setTab] = useState<Tab>("keypad");
  const { reject, shake } = useRejection();
  const unwrap = useLogged(reject);
  const { decimal } = session;
  const { list, index } = place;
  const shot = session[list][index];
  const replaced = inserting ? undefined : shot;
  const pane = inserting && list === "shots" && !hasRoom(session) ? "noRoom" : tab;

  const nameOf = (named: Shot | undefined): string =>
    t(`corrections.name.${list}`, {
      number: index + 1,
      score: named ? format.shot(named, decimal) : "-",
    });
  const name = nameOf(shot);
  const settle = (logged: Logged, word: (changed: Session) => string, caution?: string): void => {
    const changed = unwrap(logged);
    if (!changed) return;
    buzz(caution ? "caution" : "accept");
    flash(caution ?? word(changed), caution ? "warning" : "success");
    onDone();
  };
  const put = (input: ShotInput, caution?: string): void =>
    settle(
      logbook.change(session.id, { ...place, remove: replaced ? 1 : 0, insert: [input] }),
      (changed) => {
        const saved = changed[list][index];
        const clock = saved?.position && t("plot.clock", { clock: clockOf(saved.position) });
        return t("corrections.saved", { shot: [nameOf(saved), clock].filter(Boolean).join(", ") });
      },
      caution,
    );
  const remove = (): void =>
    settle(logbook.change(session.id, { ...place, remove: 1, insert: [] }), () =>
      t("corrections.deleted", { shot: name }),
    );
  const keys = useKeypad({
    decimal,
    listening: useIsFocused() && pane === "keypad",
    onShot: put,
    onUndo: onDone,
    onReject: reject,
  });

  const show = (next: Tab): void => {
    keys.clear();
    setTab(next);
  };
  const toggleInsert = (): void => {
    setInserting(!inserting);
    show(tab === "more" ? "keypad" : tab);
  };
  const tabs = [
    { value: "keypad" as const, label: t("entry.modes.keypad") },
    { value: "plot" as const, label: t("entry.modes.plot") },
    ...(replaced ? [{ value: "more" as const, label: t("corrections.more") }] : []),
  ];
  const hints = { keypad: t("keypad.hints.slide"), plot: t("plot.howTo"), more: "", noRoom: "" };

  return (
    <Animated.View style={[styles.room, shake]}>
      <View className="flex-1 gap-1 border-t-2 border-phosphor py-1.5">
        <View className="flex-row items-center gap-1.5">
          <AppText
            role="heading"
            aria-level={2}
            upper
            numberOfLines={2}
            maxFontSizeMultiplier={1.1}
            className="flex-1"
          >
            {inserting ? nameOf(undefined) : name}
          </AppText>
          {shot && (
            <Button
              label={t("corrections.insert")}
              on={inserting}
              onPress={toggleInsert}
              className="max-w-[40%]"
            />
          )}
          {shot && (
            <ConfirmButton
              label={t("common.delete")}
              question={t("corrections.deleteQuestion", { shot: name })}
              onPress={remove}
            />
          )}
        </View>
        <TextTabs<Tab> tabs={tabs} value={tab} onChange={show} />
        <View className="flex-row items-center gap-1.5">
          <View className="h-12 flex-1 justify-center">
            <AppText size="small" tone="muted" numberOfLines={2} maxFontSizeMultiplier={1}>
              {hints[pane]}
            </AppText>
            <KeypadPrompt covering decimal={decimal} keys={keys} />
          </View>
          <Button label={t("common.cancel")} onPress={() => keys.press("undo")} />
        </View>
        {pane === "keypad" && <Keypad decimal={decimal} leftThumb={leftThumb} keys={keys} />}
        {pane === "plot" && <Replot session={session} replaced={replaced} onShot={put} />}
        {pane === "more" && shot && (
          <ShotActions
            session={session}
            place={place}
            shot={shot}
            name={name}
            onCorrect={put}
            onLogged={settle}
          />
        )}
        {pane === "noRoom" && <NoRoom session={session} />}
      </View>
    </Animated.View>
  );
};
