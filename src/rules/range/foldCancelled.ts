import type { Booking } from "../../validation/contract/bookings";

type Listed = Pick<Booking, "recurrenceId" | "status" | "start">;

/** Cancelled weeks that follow each other in a series become one item, which has all their starts. */
export const foldCancelled = <Item extends Listed>(
  bookings: readonly Item[],
): (Item & { starts: number[] })[] => {
  const runs = new Map<string | null, number[]>();
  return bookings.flatMap((booking) => {
    const { recurrenceId, status, start } = booking;
    const folds = recurrenceId !== null && status === "cancelled";
    if (!folds) runs.delete(recurrenceId);
    const starts = runs.get(recurrenceId) ?? [];
    if (folds) runs.set(recurrenceId, starts);
    return starts.push(start) === 1 ? [{ ...booking, starts }] : [];
  });
};
