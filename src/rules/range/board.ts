/** Every lane of the club in order, and any higher one that still holds a booking. */
export const byLane = <T extends { lane: number }>(
  lanes: number,
  bookings: readonly T[],
): { lane: number; bookings: T[] }[] => {
  const rows = new Map(Array.from({ length: lanes }, (_, index): [number, T[]] => [index + 1, []]));
  for (const booking of bookings)
    rows.set(booking.lane, [...(rows.get(booking.lane) ?? []), booking]);
  return [...rows].map(([lane, held]) => ({ lane, bookings: held }));
};
