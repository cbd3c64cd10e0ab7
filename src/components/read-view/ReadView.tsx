import { type ReactElement, useDeferredValue } from "react";
import { View } from "react-native";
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
import { Sentences } from "./Sentences";
import { SeriesTable } from "./SeriesTable";
import { ShotChart } from "./ShotChart";
import { useReader } from "./useReader";
import { VerdictList } from "./VerdictList";
import { wordAcross } from "./words/wordComparison";
import { wordFacts } from "./words/wordFacts";
import { wordFlag } from "./words/wordFlag";

type Props = {
  session: Session;
  read: SessionRead;
  /** Those written against this session. */
  verdicts: readonly Verdict[];
};

/** The whole read of a finished session, as the athlete and their coaches see it. */
export const ReadView = ({ session, read, verdicts }: Props): ReactElement => {
  const reader = useReader();
  const { t } = reader;
  const { shots, feeling, note } = session;
  const keyShots = read.keyShotIdxs.flatMap((index) => shots[index] ?? []);
  // The face and the table are most of the drawing, and lie screens away: they follow the first paint.
  const painted = useDeferredValue(true, false);
  const facts = (part: "held" | "slipped"): ReactElement => (
    <Sentences
      title={t(`read.${part}.title`)}
      sentences={wordFacts(reader, session, read, part)}
      plain={read[part].length === 0}
    />
  );
  const flags = read.flags.map((flag) => wordFlag(reader, session, read, flag));
  const flagBoxes = (warning: boolean): ReactElement[] =>
    flags
      .filter(({ warns }) => warns === warning)
      .map((flag) => <FlagBox key={flag.title} {...flag} />);
  return (
    <View className="gap-4">
      <Result session={session} read={read} />
      <VerdictList verdicts={verdicts} />
      {facts("slipped")}
      {flagBoxes(true)}
      <Sentences title={t("read.across.title")} sentences={wordAcross(reader, session, read)} />
      {facts("held")}
      {shots.length > 1 && <ShotChart session={session} marked={keyShots} />}
      <KeyShots session={session} keyShots={keyShots} />
      {flagBoxes(false)}
      {painted && (
        <>
          {shots.some(({ position }) => position) && (
            <GroupPicture session={session} keyShots={keyShots} />
          )}
          <Section title={t("read.series.title")}>
            <SeriesTable session={session} marked={keyShots} />
          </Section>
          {(feeling !== null || note.trim() !== "") && (
            <Section title={t("debrief.title")}>
              {feeling !== null && (
                <Fact
                  label={t("read.feeling.label")}
                  value={t("read.feeling.value", { feeling })}
                />
              )}
              {note.trim() !== "" && <AppText>{note}</AppText>}
            </Section>
          )}
        </>
      )}
    </View>
  );
};
