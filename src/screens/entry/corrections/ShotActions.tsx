import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { ConfirmDialog, TreeMenu } from "../../../components";
import { useWorkspace } from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import { canBePlaced } from "../../../rules/shots/bearing";
import { clockOf } from "../../../rules/shots/group";
import { summaryOf } from "../../../rules/shots/scoring";
import type { ShotInput, ShotPlace } from "../../../rules/shots/shotChanges";
import type { Logged } from "../../../services/logbook/logbook";
import type { Session, Shot } from "../../../validation/records/session";
import { DirectionSheet } from "../dial/DirectionSheet";

type Props = {
  session: Session;
  place: ShotPlace;
  shot: Shot;
  name: string;
  onCorrect(shot: ShotInput): void;
  /** Shows a refusal, or words the change that was made and closes the editor. */
  onLogged(logged: Logged, word: (session: Session) => string): void;
};

/** What can be done to a shot besides changing its score. */
export const ShotActions = ({
  session,
  place,
  shot,
  name,
  onCorrect,
  onLogged,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const { logbook } = useWorkspace();
  const [open, setOpen] = useState<"direction" | "countStart">();
  const close = (): void => setOpen(undefined);
  const { tenths, innerTen, source, position, sightsMoved = false } = shot;
  const number = place.index + 1;

  const markSights = (): void =>
    onLogged(logbook.markSights(session.id, !sightsMoved, place), () =>
      sightsMoved ? t("undone.sights") : t(`corrections.sightsAfter.${place.list}`, { number }),
    );
  const moveCountStart = (): void => {
    close();
    onLogged(logbook.moveCountStart(session.id, place), (changed) =>
      t("corrections.recounted", {
        shots: t("common.shots", { count: changed.shots.length }),
        total: format.result(summaryOf(changed)),
      }),
    );
  };

  return (
    <ScrollView className="flex-1">
      <TreeMenu
        title={t(`undone.name.${place.list}`, { number })}
        items={[
          canBePlaced(shot) && {
            label: t("keypad.direction"),
            value: position ? t("plot.clock", { clock: clockOf(position) }) : t("common.none"),
            onPress: () => setOpen("direction"),
          },
          { label: t("corrections.sightsMoved"), on: sightsMoved, onPress: markSights },
          {
            label: t(`corrections.countStart.${place.list}`),
            onPress: () => setOpen("countStart"),
          },
        ]}
      />
      {open === "direction" && (
        <DirectionSheet
          shot={name}
          onChoose={(bearing) => onCorrect({ tenths, innerTen, source, bearing })}
          onClose={close}
        />
      )}
      {open === "countStart" && (
        <ConfirmDialog
          question={t(`corrections.countStartQuestion.${place.list}`, { number })}
          confirmLabel={t("common.confirm")}
          onConfirm={moveCountStart}
          onCancel={close}
        />
      )}
    </ScrollView>
  );
};
