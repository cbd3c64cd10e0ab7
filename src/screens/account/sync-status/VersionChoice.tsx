import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Button, ConfirmButton, Section } from "../../../components";
import { useLocalChange, useWorkspace } from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import { mergeVersions } from "../../../rules/sync/mergeSessions";
import type { Dated } from "../../../rules/sync/versions";
import { sessionPacking, type StoredSession } from "../../../services/store/sessionPacking";
import { type Choice, choose, liveVersionIn } from "../../../services/sync/conflicts";

type VersionProps = { title: string; session: StoredSession; other: StoredSession };

/** Lists only the shots that the other version lacks, or scores differently. */
const Version = ({ title, session, other }: VersionProps): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const name = t(`sessionName.${session.discipline}.${session.type}`);
  const theirs = new Map(sessionPacking.unpack(other).shots.map(({ id, tenths }) => [id, tenths]));
  const differing = sessionPacking.unpack(session).shots.flatMap(({ id, tenths }, index) => {
    const score = format.score(tenths, session.decimal);
    return theirs.get(id) === tenths
      ? []
      : t("corrections.name.shots", { number: index + 1, score });
  });
  return (
    <Section title={title}>
      <AppText>{`${name} · ${format.result(session)}`}</AppText>
      <AppText>{`${format.dayAndTime(session.startedAt)} · ${t("common.shots", { count: session.shotCount })}`}</AppText>
      {differing.length > 0 && <AppText>{differing.join(" · ")}</AppText>}
      {session.note !== other.note && session.note !== "" && <AppText>{session.note}</AppText>}
    </Section>
  );
};

type Props = Record<"mine" | "theirs", Dated & { data: StoredSession }>;

/** Asks which of two versions of a session stays, where their changes do not fit together. */
export const VersionChoice = ({ mine, theirs }: Props): ReactElement => {
  const { t } = useTranslation();
  const { sessions, sync } = useWorkspace();
  const change = useLocalChange();
  const keep = (choice: Choice) => (): void => {
    if (change(() => choose(sessions, mine.data.id, choice))) void sync.run();
  };
  // Versions that do merge wait only because they may count one shot twice.
  const merges = mergeVersions(liveVersionIn(mine), liveVersionIn(theirs)) !== undefined;
  const why = t(merges ? "sync.addedTwice" : "sync.changedTwiceWhy");
  return (
    <View className="gap-3">
      <AppText tone="caution">{`${t("sync.changedTwice")} ${why}`}</AppText>
      <Version title={t("sync.thisPhone")} session={mine.data} other={theirs.data} />
      <Version title={t("sync.otherPhone")} session={theirs.data} other={mine.data} />
      {!merges && <Button label={t("sync.keepBoth")} onPress={keep("both")} />}
      <ConfirmButton
        label={t("sync.keepThis")}
        question={t("sync.dropQuestion")}
        onPress={keep("mine")}
      />
      <ConfirmButton
        label={t("sync.keepOther")}
        question={t("sync.dropQuestion")}
        onPress={keep("theirs")}
      />
      {merges && <Button label={t("sync.countAll")} onPress={keep("merged")} />}
    </View>
  );
};
