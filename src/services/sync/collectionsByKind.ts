import type { RecordOf } from "../../validation/contract/sync";
import type { RecordKind } from "../../validation/records/recordKind";
import type { Collection } from "../store/collection";
import type { Records } from "../store/records";

export type Collections = { [Kind in RecordKind]: Collection<RecordOf[Kind], unknown> };

export const collectionsByKind = (records: Records): Collections => ({
  session: records.sessions,
  verdict: records.verdicts,
  goal: records.goals,
  badge: records.badges,
  reminder: records.reminders,
});
