import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { clockOf, groupOf } from "../../rules/shots/group";
import { spanAround } from "../../rules/read/groupSpan";
import type { Session, Shot } from "../../validation/records/session";
import { AppText } from "../app-text/AppText";
import { Fact } from "../fact/Fact";
import { Section } from "../section/Section";
import { ShotGroup } from "../shot-group/ShotGroup";
import { wordOffset } from "./readWords";
import { useReader } from "./useReader";

type Props = { session: Session; marked: readonly Shot[] };

const LARGEST = 360;
/** The screen's margins and the picture's outline. */
const AROUND = 36;

/** Nothing shows without a plotted hit. */
export const GroupPicture = ({ session, marked }: Props): ReactElement | null => {
  const reader = useReader();
  const { t, format } = reader;
  const { width } = useWindowDimensions();
  const { discipline, shots } = session;
  const group = groupOf(shots);
  if (!group) return null;

  const { centre, hits } = group;
  const offset = wordOffset(reader, {
    distance: Math.hypot(centre.x, centre.y),
    clock: clockOf(centre),
  });
  const spread = t("read.group.millimetres", { distance: format.number(group.spread / 100, 1) });
  return (
    <Section title={t("read.group.title")}>
      <View className="self-center border-2 border-faint">
        <ShotGroup
          discipline={discipline}
          size={Math.min(width - AROUND, LARGEST)}
          span={spanAround(discipline, shots)}
          shots={shots}
          marked={marked}
          summary={t("read.group.summary", { count: hits, offset, spread })}
        />
      </View>
      <View className="gap-1">
        <Fact label={t("read.group.centre")} value={offset} />
        {hits > 1 && <Fact label={t("read.group.spread")} value={spread} />}
        <AppText size="small" tone="muted">
          {t("read.group.legend", { count: hits })}
        </AppText>
      </View>
    </Section>
  );
};
