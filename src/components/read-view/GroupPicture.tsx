import { type ReactElement, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { groupOf } from "../../rules/group/groupOf";
import { spanAround } from "../../rules/read/groupSpan";
import { clockOf, sinceSightsMoved, spreadOf } from "../../rules/shots/group";
import { seriesOf } from "../../rules/shots/scoring";
import type { Session, Shot } from "../../validation/records/session";
import { AppText } from "../app-text/AppText";
import { Fact } from "../fact/Fact";
import { Section } from "../section/Section";
import { ShotGroup } from "../shot-group/ShotGroup";
import { ShotNumbers } from "./ShotNumbers";
import { type Picked, ShotPicker } from "./ShotPicker";
import { useReader } from "./useReader";
import { wordMillimetres, wordOffset } from "./words/reader";

type Props = { session: Session; keyShots: readonly Shot[] };

const LARGEST = 360;
/** The screen's margins and the picture's outline. */
const AROUND = 36;

/** The group on the face: the series picked, or else the shots since the sights were last moved. */
export const GroupPicture = ({ session, keyShots }: Props): ReactElement => {
  const reader = useReader();
  const { t, format } = reader;
  const [picked, setPicked] = useState<Picked>(null);
  const size = Math.min(useWindowDimensions().width - AROUND, LARGEST);
  const { discipline, shots, decimal } = session;
  const later = sinceSightsMoved(shots);
  const series = picked && seriesOf(shots)[picked.series];
  const bright = series ?? (later.some(({ position }) => position) ? later : shots);
  const shot = shots[picked?.shot ?? -1];
  const marked = shot ? [shot] : keyShots.filter((key) => !series || series.includes(key));
  const span = Math.max(spanAround(discipline, shots), spanAround(discipline, shot ? [shot] : []));

  const group = groupOf(session, bright);
  const spread = group && spreadOf(bright);
  const facts = [
    shot?.position && {
      label: t("read.keyShots.shot", { shot: shots.indexOf(shot) + 1 }),
      value: `${format.shot(shot, decimal)} (${t("read.keyShots.clock", { clock: clockOf(shot.position) })})`,
    },
    group && { label: t("read.group.centre"), value: wordOffset(reader, group.centre) },
    spread !== undefined && {
      label: t("read.group.spread"),
      value: wordMillimetres(reader, spread),
    },
  ].flatMap((fact) => fact || []);
  const [first] = bright;
  const from = first ? shots.indexOf(first) + 1 : 1;
  const range = { from, to: from + bright.length - 1 };
  const legend = group ? "legend" : bright.some(({ position }) => position) ? "tooFew" : "none";
  return (
    <Section title={t("read.group.title")}>
      <View className="self-center border-2 border-faint">
        <ShotGroup
          discipline={discipline}
          decimal={decimal}
          size={size}
          span={span}
          shots={bright}
          dimmed={shots.filter((other) => !bright.includes(other))}
          marked={marked}
          summary={t("read.group.summary", range)}
        />
        <ShotNumbers
          size={size}
          span={span}
          shots={marked.flatMap((one) =>
            one.position ? [{ number: shots.indexOf(one) + 1, position: one.position }] : [],
          )}
        />
      </View>
      <ShotPicker session={session} picked={picked} onPick={setPicked} />
      <View aria-live="polite" className="gap-1">
        {facts.map((fact) => (
          <Fact key={fact.label} {...fact} />
        ))}
      </View>
      <AppText size="small" tone="muted">
        {t(`read.group.${legend}`, range)}
      </AppText>
      {group && group.placed < group.hits.length && (
        <AppText size="small" tone="muted">
          {t("read.group.basis", { placed: group.placed, of: group.hits.length })}
        </AppText>
      )}
      {group && bright.some(({ estimated }) => estimated) && (
        <AppText size="small" tone="muted">
          {t("read.group.estimated")}
        </AppText>
      )}
    </Section>
  );
};
