import { awaitsPayment, paymentOf } from "../../src/rules/range/fees";
import { calls } from "../../src/validation/contract";
import type { Fee } from "../../src/validation/contract/fees";
import type { Member } from "../accounts/tokens";
import { loadClubRow } from "../clubs/loadClubRow";
import { takeTurn } from "../clubs/takeTurn";
import type { Db } from "../db/tables";
import { Refusal } from "../http/refusal";
import type { Resource } from "../http/route";
import { mergeSave, requireSeen } from "../http/seen";
import { type Ledger, openLedger } from "./ledger";

const requireAmount = ({ amountCents }: Fee, seen = amountCents): void => {
  if (seen !== amountCents) throw new Refusal("feeChanged");
};

const loadInstructions = async (db: Db, clubId: string): Promise<{ text: string }> => {
  const instructions = db.selectFrom("feeInstructions").where("clubId", "=", clubId);
  return (await instructions.select("text").executeTakeFirst()) ?? { text: "" };
};

export const fees: Resource = ({ route, db, now }) => {
  const read = async ({ clubId }: Member): Promise<Ledger> =>
    openLedger(db, await loadClubRow(db, clubId), now());

  const write = <T>(caller: Member, change: (ledger: Ledger) => Promise<T>): Promise<T> =>
    takeTurn(db, caller, (transaction, club) => change(openLedger(transaction, club, now())));

  route(calls.listFees, async ({ caller, query }) =>
    (await read(caller)).list(query.offset, caller.userId),
  );

  route(calls.listClubFees, async ({ caller, query }) => (await read(caller)).list(query.offset));

  route(calls.getFee, async ({ caller, params }) =>
    (await read(caller)).find(params.id, caller.role === "admin" ? undefined : caller.userId),
  );

  route(calls.chargeMembers, ({ caller, body }) => write(caller, (ledger) => ledger.charge(body)));

  route(calls.saveFee, ({ caller, params, body }) =>
    write(caller, (ledger) => ledger.save(params.id, body)),
  );

  route(calls.deleteFee, ({ caller, params, body }) =>
    write(caller, async (ledger) => {
      const fee = await ledger.find(params.id);
      if (fee.status === "paid") throw new Refusal("feePaid");
      requireSeen(paymentOf(fee), body?.seen);
      await ledger.remove(fee);
      return {};
    }),
  );

  route(calls.reportFeePaid, ({ caller, params, body }) =>
    write(caller, async (ledger) => {
      const fee = await ledger.find(params.id, caller.userId);
      requireAmount(fee, body?.amountCents);
      if (!awaitsPayment(fee)) return fee;
      return ledger.recordPayment(fee.id, { reportedAt: now(), paymentRef: fee.reference });
    }),
  );

  route(calls.markFee, ({ caller, params, body }) =>
    write(caller, async (ledger) => {
      const fee = await ledger.find(params.id);
      requireAmount(fee, body.amountCents);
      const { paid, seen } = body;
      const paymentRef = paid ? (body.paymentRef ?? fee.paymentRef ?? fee.reference) : null;
      // Confirming an unpaid fee takes nothing away, even if its member has just reported it.
      if (!paid || fee.status === "paid")
        requireSeen(paymentOf(fee), seen && [...seen, { paid, paymentRef }]);
      return ledger.recordPayment(
        fee.id,
        paid
          ? { paidAt: fee.paidAt ?? now(), paymentRef }
          : { paidAt: null, reportedAt: null, paymentRef },
      );
    }),
  );

  route(calls.getFeeInstructions, ({ caller }) => loadInstructions(db, caller.clubId));

  route(calls.saveFeeInstructions, ({ caller, body }) =>
    takeTurn(db, caller, async (transaction, club) => {
      const instructions = mergeSave(await loadInstructions(transaction, club.id), body);
      await transaction
        .insertInto("feeInstructions")
        .values({ ...instructions, clubId: club.id })
        .onConflict((conflict) => conflict.column("clubId").doUpdateSet(instructions))
        .execute();
      return instructions;
    }),
  );
};
