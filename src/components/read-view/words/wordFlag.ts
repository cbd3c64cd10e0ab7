import { type Flag, flaggedShots } from "../../../rules/read/flags";
import { totalOf } from "../../../rules/shots/scoring";
import type { Session } from "../../../validation/records/session";
import type { SessionRead } from "../../../validation/records/sessionRead";
import { LONGEST_LIST, type Reader, wordList } from "./reader";

export type FlagWords = {
  warns: boolean;
  title: string;
  reason: string;
  shots: string;
  /** The whole list, where `shots` is folded. */
  allShots?: string;
};

export const wordFlag = (
  reader: Reader,
  session: Session,
  { snatchCause }: SessionRead,
  flag: Flag,
): FlagWords => {
  const { t, format } = reader;
  const flagged = flaggedShots(session)[flag];
  const count = flagged.length;
  const names = flagged.map((shot) =>
    t("read.flags.shot", {
      shot: session.shots.indexOf(shot) + 1,
      score: format.score(shot.tenths, session.decimal),
    }),
  );
  const [shots, allShots] = [LONGEST_LIST, count].map((most) =>
    t("read.flags.shots", { count, shots: wordList(reader, names, most) }),
  );
  const list = { shots: shots ?? "", allShots: allShots === shots ? undefined : allShots };
  if (flag === "below7") {
    const reason = t("read.flags.reasons.below7", { count });
    return { ...list, warns: true, title: t("read.flags.below7"), reason };
  }

  const rifle = session.discipline === "rifle";
  const warns = snatchCause === "trigger";
  const fact = t(`read.flags.reasons.${rifle ? "rifle" : session.hand}`, {
    number: count,
    average: format.average(totalOf(session.shots), session.shots.length),
  });
  return {
    ...list,
    warns,
    title: t(warns ? "read.flags.snatch" : "read.flags.snatchCheck"),
    reason: t(`read.flags.causes.${warns && rifle ? "rushed" : (snatchCause ?? "chance")}`, {
      fact,
    }),
  };
};
