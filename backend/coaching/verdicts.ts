import { ownVerdict } from "../../src/rules/club/ownVerdict";
import type { VerdictSave } from "../../src/validation/contract/coaching";
import type { Verdict } from "../../src/validation/records/verdict";
import type { Member } from "../accounts/tokens";
import type { Backend } from "../backend";
import { found } from "../http/refusal";
import { mergeSave, requireSeen } from "../http/seen";
import { lockUser, recordChange } from "../sync/recordChange";
import { dateVerdict, loadVerdicts } from "../sync/verdicts";
import { findShooterOf } from "./findAthlete";

type Coach = Pick<Member, "userId" | "clubId">;
type Wording = Pick<Verdict, "id" | "text" | "createdAt">;

/** Leaves the coach with the one verdict on this session that `decide` gives, or with none. */
const replaceVerdict = async (
  { db, now }: Backend,
  { userId: coachId, clubId }: Coach,
  sessionId: string,
  decide: (held: Verdict | undefined) => Wording | undefined,
): Promise<Verdict | undefined> => {
  const { userId } = await findShooterOf(db, clubId, sessionId);
  return db.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    // The athlete's row is held from here on; until now they could have deleted the session.
    await findShooterOf(transaction, clubId, sessionId);
    const load = async (): Promise<Verdict | undefined> =>
      ownVerdict(await loadVerdicts(transaction, [sessionId], "sessionId"), coachId);
    const announce = (recordId: string, deleted: boolean): Promise<void> =>
      recordChange(transaction, { userId, kind: "verdict", recordId, editedAt: now(), deleted });

    const held = await load();
    const next = decide(held);
    if (next?.text === held?.text) return held;
    const removed = await transaction
      .deleteFrom("verdicts")
      .where((row) => row.and({ sessionId, coachId }))
      .returning("id")
      .execute();
    for (const { id } of removed) await announce(id, true);
    if (!next) return undefined;
    found(
      await transaction
        .insertInto("verdicts")
        .values({ ...next, sessionId, coachId })
        .onConflict((conflict) => conflict.doNothing())
        .returning("id")
        .executeTakeFirst(),
    );
    await announce(next.id, false);
    await dateVerdict(transaction, userId, sessionId);
    return load();
  });
};

export const saveVerdict = async (
  backend: Backend,
  coach: Coach,
  { id, sessionId, text, seen }: VerdictSave,
): Promise<Verdict> => {
  const saved = await replaceVerdict(backend, coach, sessionId, (held) => {
    // A withdrawal counts as a change of the text, since the coach can write the verdict again.
    const current = held ?? { id, text: undefined, createdAt: backend.now() };
    // Whoever sends a new id has not seen the verdict that is there.
    const known = seen ?? (current.id === id ? undefined : [null]);
    return {
      id: current.id,
      createdAt: current.createdAt,
      ...mergeSave(current, { text, seen: known }),
    };
  });
  return found(saved);
};

export const withdrawVerdict = async (
  backend: Backend,
  coach: Coach,
  id: string,
  seen: VerdictSave["seen"],
): Promise<void> => {
  const { sessionId } = found(
    await backend.db
      .selectFrom("verdicts")
      .select("sessionId")
      .where((row) => row.and({ id, coachId: coach.userId }))
      .executeTakeFirst(),
  );
  await replaceVerdict(backend, coach, sessionId, (held) => void requireSeen(found(held), seen));
};
