import type { Fee } from "../../validation/contract/fees";
import { instantAt } from "./clubTime";

/** `today` is the club's day. A fee is on time for the whole of its due date. */
export const feeStatus = (
  { dueDate, paidAt }: Pick<Fee, "dueDate" | "paidAt">,
  today: string,
): Fee["status"] => {
  if (paidAt !== null) return "paid";
  return today > dueDate ? "overdue" : "due";
};

/** What the member quotes with the payment. */
export const feeReference = (id: string): string => `FEE-${id.slice(0, 8).toUpperCase()}`;

export const feeReminderAt = (zone: string, dueDate: string): number =>
  instantAt(zone, { date: dueDate, time: "09:00" });

type Payment = Pick<Fee, "reportedAt" | "paidAt">;

export const awaitsPayment = ({ reportedAt, paidAt }: Payment): boolean =>
  reportedAt === null && paidAt === null;

export const awaitsConfirmation = ({ reportedAt, paidAt }: Payment): boolean =>
  reportedAt !== null && paidAt === null;

/** What an admin must have seen of a fee, to change or remove the record of its payment. */
export const paymentOf = (fee: {
  paidAt: number | null;
  paymentRef: string | null;
}): { paid: boolean; paymentRef: string | null } => ({
  paid: fee.paidAt !== null,
  paymentRef: fee.paymentRef,
});
