type Format1 = {
  session: { startedAt: number; shots: { at: number }[]; sighters: { at: number }[] };
  undo: { list: string }[];
};

/** Format 1 kept no journal and no clock, and each undo step was one splice. */
export const runningInFormat2 = (value: Record<string, unknown>): unknown => {
  const { session, undo } = value as Format1;
  const { startedAt, shots, sighters } = session;
  const latest = (some: { at: number }[]): number =>
    Math.max(startedAt, ...some.map(({ at }) => at));
  return {
    ...value,
    nextMove: 0,
    shift: 0,
    activeAt: latest([...shots, ...sighters]),
    countingFrom: latest(sighters),
    undo: undo.map((splice) => ({
      kind: "shots",
      splices: [splice],
      sighting: splice.list === "sighters",
    })),
  };
};
