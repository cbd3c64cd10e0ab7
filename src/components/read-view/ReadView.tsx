import type { ReactElement } from "react";
import { View } from "react-native";
import { centreOf } from "../../rules/shots/group";
import type { Session } from "../../validation/records/session";
import type { SessionRead } from "../../validation/records/sessionRead";
import type { Verdict } from "../../validation/records/verdict";
import { AppText } from "../app-text/AppText";
import { Fact } from "../fact/Fact";
import { Section } from "../section/Section";
import { FlagBox } from "./FlagBox";
import { GroupPicture } from "./GroupPicture";
import { KeyShots } from "./KeyShots";
import { Result } from "./Result";
import { SeriesTable } from "./SeriesTable";
import { ShotChart } from "./ShotChart";
import { useReader } from "./useReader";
import { VerdictList } from "./VerdictList";
import { wordFacts } from "./words/wordFacts";
import { wordFlag } from "./words/wordFlag";

type Props = {
  session: Session;
  read: SessionRead;
  /** Those written against this session. */
  verdicts: readonly Verdict[];
};

const BULLET = ">";

/** The whole read of a finished session, as the athlete and their coaches see it. */
export const ReadView = ({ session, read, verdicts }: Props): ReactElement => {
  const reader = useReader();
  const { t } = reader;
  const { shots, feeling, note } = session;
  const keyShots = read.keyShotIdxs.flatMap((index) => shots[index] ?? []);
  return (
    <View className="gap-4">
      <Result session={session} read={read} />
      <VerdictList verdicts={verdicts} />
      {shots.length > 1 && <ShotChart session={session} marked={keyShots} />}
      {(["held", "slipped"] as const).map((part) => (
        <Section key={part} title={t(`read.${part}.title`)}>
          {wordFacts(reader, session, read, part).map((sentence) => (
            <View key={sentence} className="flex-row gap-2">
              {read[part].length > 0 && <AppText aria-hidden>{BULLET}</AppText>}
              <AppText className="flex-1">{sentence}</AppText>
            </View>
          ))}
        </Section>
      ))}
      {read.flags.map((flag) => (
        <FlagBox key={flag} {...wordFlag(reader, session, read, flag)} />
      ))}
      <KeyShots session={session} keyShots={keyShots} />
      {centreOf(shots) && <GroupPicture session={session} keyShots={keyShots} />}
      <Section title={t("read.series.title")}>
        <SeriesTable session={session} marked={keyShots} />
      </Section>
      {(feeling !== null || note.trim() !== "") && (
        <Section title={t("debrief.title")}>
          {feeling !== null && (
            <Fact label={t("read.feeling.label")} value={t("read.feeling.value", { feeling })} />
          )}
          {note.trim() !== "" && <AppText>{note}</AppText>}
        </Section>
      )}
    </View>
  );
};
