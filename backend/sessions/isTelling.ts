import { type Expression, expressionBuilder, type SqlBool } from "kysely";
import { LIMITS } from "../../src/validation/basics";
import type { Tables } from "../db/tables";

/** A session says something about its shooter once its time has come, and if it has ten shots. */
export const isTelling = (now: number): Expression<SqlBool> =>
  expressionBuilder<Tables, "sessions">()("sessions.startedAt", "<=", now).and(
    "sessions.shotCount",
    ">=",
    LIMITS.minPlannedShots,
  );
