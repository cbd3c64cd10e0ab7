import type { Verdict } from "../../src/validation/records/verdict";
import type { Backend } from "../backend";
import { found } from "../http/refusal";
import { recordChange } from "../sync/recordChange";
import { loadVerdicts } from "../sync/verdicts";
import { findShooterOf } from "./findAthlete";

/** The phone makes the id, so a retry or a rewording replaces the text and adds no second verdict. */
export const saveVerdict = async (
  { db, now }: Backend,
  { userId: coachId, clubId }: { userId: string; clubId: string },
  { id, sessionId, text }: Pick<Verdict, "id" | "sessionId" | "text">,
): Promise<Verdict> => {
  const { userId } = await findShooterOf(db, clubId, sessionId);
  return db.transaction().execute(async (transaction) => {
    await recordChange(transaction, { userId, kind: "verdict", recordId: id, editedAt: now() });
    // The athlete's row is held from here on; until now they could have deleted the session.
    await findShooterOf(transaction, clubId, sessionId);
    found(
      await transaction
        .insertInto("verdicts")
        .values({ id, sessionId, coachId, text, createdAt: now() })
        .onConflict((conflict) =>
          conflict
            .column("id")
            .doUpdateSet({ text })
            .where("verdicts.coachId", "=", coachId)
            .where("verdicts.sessionId", "=", sessionId),
        )
        .returning("id")
        .executeTakeFirst(),
    );
    const [verdict] = await loadVerdicts(transaction, [id]);
    return found(verdict);
  });
};
