import { subDays } from "date-fns/subDays";
import { LIMITS } from "../../src/validation/basics";
import { calls } from "../../src/validation/contract";
import { fetchPage } from "../db/fetchPage";
import type { Resource } from "../http/route";
import { isTelling } from "../sessions/isTelling";
import { currentMembers } from "./currentMembers";

const DAYS_COUNTED = 90;

export const scoreboard: Resource = ({ route, db, now }) => {
  route(calls.listClubStandings, ({ caller, query: { discipline, decimal, offset } }) => {
    const matches = currentMembers(db, caller.clubId)
      .innerJoin("sessions", "sessions.userId", "memberships.userId")
      .select(["sessions.userId", "name", "totalTenths as total", "innerTens", "startedAt"])
      .select(({ fn }) =>
        fn
          .agg<number>("row_number")
          .over((window) =>
            window
              .partitionBy("sessions.userId")
              .orderBy("totalTenths", "desc")
              .orderBy("innerTens", "desc")
              .orderBy("startedAt"),
          )
          .as("place"),
      )
      .where("sessions.discipline", "=", discipline)
      .where("decimal", "=", Number(decimal))
      .where("type", "=", "match")
      .where("status", "=", "finished")
      .where(isTelling(now()))
      .where("shotCount", "=", LIMITS.maxPlannedShots)
      .where("startedAt", ">=", subDays(now(), DAYS_COUNTED).getTime());

    return fetchPage(
      db
        .selectFrom(matches.as("matches"))
        .select(["userId", "name", "total", "innerTens", "startedAt"])
        .select(({ fn }) =>
          fn
            .agg<number>("rank")
            .over((window) => {
              const byTotal = window.orderBy("total", "desc");
              // Inner tens break a tie in whole rings only.
              return decimal ? byTotal : byTotal.orderBy("innerTens", "desc");
            })
            .as("rank"),
        )
        .where("place", "=", 1)
        .orderBy("rank")
        .orderBy("startedAt")
        .orderBy("userId"),
      offset,
    );
  });
};
