import { memo, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TapArea, wordCentre } from "../../../components";
import { groupOf } from "../../../rules/group/groupOf";
import { canBePlaced } from "../../../rules/shots/bearing";
import { spreadOf } from "../../../rules/shots/group";
import { hitsInView } from "../../../rules/shots/hitsInView";
import { DirectionSheet } from "../dial/DirectionSheet";
import { type Cell, useCell } from "../hooks/cell";
import { Caption, Captions } from "./Caption";
import { LeadIn } from "./LeadIn";
import { useLive } from "./live";
import type { EntryActions } from "./pane";

type Props = {
  /** What to say until there is a group. */
  hint: string;
  /** Makes the line a button that gives the last shot a direction. */
  directs: boolean;
  note: Cell<string | undefined>;
  picked: Cell<number | undefined>;
  entry: EntryActions;
};

type LinesProps = { loud: boolean; quiet: boolean; onDirect?(open: true): void };

const LINE = { size: "small", maxFontSizeMultiplier: 1 } as const;

const Lines = memo(({ loud, quiet, onDirect }: LinesProps): ReactElement => {
  const { t } = useTranslation();
  const lines = (
    <View testID="status" className="flex-1 justify-center">
      {loud && <Caption {...LINE} index={0} size="body" numberOfLines={quiet ? 1 : 2} />}
      {quiet && <Caption {...LINE} index={1} tone="muted" numberOfLines={loud ? 1 : 2} />}
    </View>
  );
  if (!onDirect) return lines;
  return (
    <TapArea
      role="button"
      onPress={() => onDirect(true)}
      className="flex-1 select-none active:bg-faint"
    >
      <LeadIn words={t("keypad.giveDirection")} />
      {lines}
    </TapArea>
  );
});

/** What Undo has just done, or where the latest shots lie, or else a hint. */
export const GroupLine = ({ hint, directs, note, picked, entry }: Props): ReactElement => {
  const { session, list, t, format } = useLive();
  const undone = useCell(note);
  const pick = useCell(picked);
  const [directing, setDirecting] = useState(false);
  const shots = session[list];
  const last = shots.at(-1);
  const { centredOn } = hitsInView(shots, pick);
  const group = groupOf(session, centredOn);

  const lines = (): [loud: string | undefined, quiet: string | undefined] => {
    if (undone) return [undone, undefined];
    if (!group) return [undefined, last?.sightsMoved ? t("plot.group.restarted") : hint];
    const spread = spreadOf(centredOn);
    const basis = t("common.shots", { count: group.placed });
    return [
      wordCentre(t, format, group.centre),
      spread === undefined
        ? t("plot.group.centre", { shots: basis })
        : t("plot.group.spread", { shots: basis, spread: format.number(spread / 100, 1) }),
    ];
  };
  const [loud, quiet] = lines();
  const directable = directs && last !== undefined && canBePlaced(last);

  return (
    <>
      <Captions value={[loud, quiet]}>
        <Lines
          loud={Boolean(loud)}
          quiet={Boolean(quiet)}
          onDirect={directable ? setDirecting : undefined}
        />
      </Captions>
      {directing && directable && (
        <DirectionSheet
          shot={t(`corrections.name.${list}`, {
            number: shots.length,
            score: format.shot(last, session.decimal),
          })}
          onChoose={(bearing) =>
            entry.amendLast(({ tenths, innerTen, source }) => ({
              tenths,
              innerTen,
              source,
              bearing,
            }))
          }
          onClose={() => setDirecting(false)}
        />
      )}
    </>
  );
};
