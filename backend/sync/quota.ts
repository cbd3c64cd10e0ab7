import { SYNC_LIMITS } from "../../src/validation/records/edits";
import type { Db } from "../db/tables";
import { Refusal } from "../http/refusal";

/** Counts what an upload adds to an account. A write that adds nothing is never refused. */
export const chargeQuota = async (
  transaction: Db,
  userId: string,
  added: { records: number; bytes: number },
): Promise<void> => {
  const { storedRecords, storedBytes } = await transaction
    .updateTable("users")
    .set((row) => ({
      storedRecords: row("storedRecords", "+", added.records),
      storedBytes: row("storedBytes", "+", added.bytes),
    }))
    .where("id", "=", userId)
    .returning(["storedRecords", "storedBytes"])
    .executeTakeFirstOrThrow();
  const { records, bytes } = SYNC_LIMITS;
  if ((added.records > 0 && storedRecords > records) || (added.bytes > 0 && storedBytes > bytes))
    throw new Refusal("accountFull", { records, bytes });
};
