/** Every lane of the club in order, and any higher one that is still held, each by the clock. */
export const byLane = <T extends { lane: number; start: number }>(
  lanes: number,
  uses: readonly T[],
): { lane: number; uses: T[] }[] => {
  const rows = new Map(Array.from({ length: lanes }, (_, index): [number, T[]] => [index + 1, []]));
  for (const use of [...uses].sort((a, b) => a.lane - b.lane || a.start - b.start))
    rows.set(use.lane, [...(rows.get(use.lane) ?? []), use]);
  return [...rows].map(([lane, held]) => ({ lane, uses: held }));
};
