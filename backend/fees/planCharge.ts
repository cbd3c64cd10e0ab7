import { awaitsPayment } from "../../src/rules/range/fees";
import { spelling } from "../../src/rules/range/spelling";
import type { Charge, Fee } from "../../src/validation/contract/fees";
import { isAmong } from "../http/seen";

type Plan = {
  add: Charge["fees"];
  amend: Charge["fees"];
  remove: Fee[];
  leftOut: Fee[];
  kept: Fee[];
};

/**
 * What a charge does, given the fees that its earlier tries made and the `others` of its amount and
 * date. Nobody owes it twice, and a fee that someone has touched since an earlier try stays.
 */
export const planCharge = (
  { fees, dropped, seen, ...terms }: Charge,
  earlier: Fee[],
  others: Fee[],
): Plan => {
  const description = spelling(terms.description ?? "");
  const twins = new Map(
    others
      .filter((fee) => spelling(fee.description ?? "") === description)
      .map((fee) => [fee.userId, fee]),
  );
  const made = new Map(earlier.map((fee) => [fee.id, fee]));
  const untouched = (fee: Fee): boolean => awaitsPayment(fee) && isAmong(fee, seen ?? [fee]);
  const plan: Plan = { add: [], amend: [], remove: [], leftOut: [], kept: [] };

  for (const wanted of new Map(fees.map((fee) => [fee.userId, fee])).values()) {
    const twin = twins.get(wanted.userId);
    if (twin) {
      plan.leftOut.push(twin);
      continue;
    }
    const own = made.get(wanted.id);
    made.delete(wanted.id);
    if (!own) plan.add.push(wanted);
    else if (isAmong(own, [{ ...terms, ...wanted }])) continue;
    else if (untouched(own)) plan.amend.push(wanted);
    else plan.kept.push(own);
  }
  for (const unwanted of made.values())
    plan[untouched(unwanted) ? "remove" : "kept"].push(unwanted);
  return plan;
};
