import { summaryOf } from "../../src/rules/shots/scoring";
import type { Session } from "../../src/validation/records/session";
import type { Db, Tables } from "../db/tables";
import { found } from "../http/refusal";

const shotRows = (session: Session, list: "shots" | "sighters"): Tables["shots"][] =>
  session[list].map((shot, index) => ({
    sessionId: session.id,
    id: shot.id,
    sighter: Number(list === "sighters"),
    index,
    tenths: shot.tenths,
    x: shot.position?.x ?? null,
    y: shot.position?.y ?? null,
    source: shot.source,
    at: shot.at,
    innerTen: Number(shot.innerTen),
    estimated: Number(shot.estimated ?? false),
    sightsMoved: Number(shot.sightsMoved ?? false),
  }));

/**
 * Writes or replaces a session with its shots, and refuses an id that is another user's.
 * Phones hear of it only through a `recordChange` in the same transaction.
 */
export const saveSession = async (transaction: Db, session: Session): Promise<void> => {
  const { id, userId } = session;
  const head: Tables["sessions"] = { ...summaryOf(session), decimal: Number(session.decimal) };
  const created = await transaction
    .insertInto("sessions")
    .values(head)
    .onConflict((conflict) => conflict.column("id").doNothing())
    .returning("id")
    .executeTakeFirst();
  if (!created) {
    found(
      await transaction
        .updateTable("sessions")
        .set(head)
        .where("id", "=", id)
        .where("userId", "=", userId)
        .returning("id")
        .executeTakeFirst(),
    );
    await transaction.deleteFrom("shots").where("sessionId", "=", id).execute();
  }
  await transaction
    .insertInto("shots")
    .values([...shotRows(session, "shots"), ...shotRows(session, "sighters")])
    .execute();
};
