import { randomUUID } from "node:crypto";
import { factsOfShots } from "../../src/rules/achievements/shotFacts";
import { summaryOf } from "../../src/rules/shots/scoring";
import type { Goal } from "../../src/validation/records/goal";
import { buildSession, type ShotSpec } from "./sessionBuilders";

/** 100.0 in ten rifle shots, at any time. */
export const buildGoal = (fields: Partial<Goal> = {}): Goal => ({
  id: randomUUID(),
  userId: randomUUID(),
  metric: "total",
  discipline: "rifle",
  decimal: true,
  shotCount: 10,
  targetTenths: 1000,
  from: "2000-01-01",
  deadline: "2099-01-01",
  achieved: false,
  ...fields,
});

/** A session's summary with the facts of its shots. */
export const summarise = (shots: ShotSpec[], fields = {}) => {
  const session = buildSession(shots, fields);
  return { ...summaryOf(session), facts: factsOfShots(session) };
};
