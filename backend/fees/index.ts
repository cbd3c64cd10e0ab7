import { awaitsPayment } from "../../src/rules/range/fees";
import { calls } from "../../src/validation/contract";
import type { Fee } from "../../src/validation/contract/fees";
import type { Member } from "../accounts/tokens";
import { loadClubRow } from "../clubs/loadClubRow";
import { takeTurn } from "../clubs/takeTurn";
import { Refusal } from "../http/refusal";
import type { Resource } from "../http/route";
import { type Ledger, openLedger } from "./ledger";

const requireAmount = ({ amountCents }: Fee, seen = amountCents): void => {
  if (seen !== amountCents) throw new Refusal("feeChanged");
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

  route(calls.chargeMembers, async ({ caller, body }) => {
    await write(caller, (ledger) => ledger.charge(body));
    return {};
  });

  route(calls.saveFee, ({ caller, params, body }) =>
    write(caller, (ledger) => ledger.save(params.id, body)),
  );

  route(calls.deleteFee, async ({ caller, params }) => {
    await write(caller, (ledger) => ledger.remove(params.id));
    return {};
  });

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
      const { id, paidAt, paymentRef, reference } = fee;
      return ledger.recordPayment(
        id,
        body.paid
          ? { paidAt: paidAt ?? now(), paymentRef: body.paymentRef ?? paymentRef ?? reference }
          : { paidAt: null, reportedAt: null, paymentRef: null },
      );
    }),
  );

  route(calls.getFeeInstructions, async ({ caller }) => {
    const instructions = db.selectFrom("feeInstructions").where("clubId", "=", caller.clubId);
    return (await instructions.select("text").executeTakeFirst()) ?? { text: "" };
  });

  route(calls.saveFeeInstructions, async ({ caller, body }) => {
    await db
      .insertInto("feeInstructions")
      .values({ ...body, clubId: caller.clubId })
      .onConflict((conflict) => conflict.column("clubId").doUpdateSet(body))
      .execute();
    return {};
  });
};
