import type { SelectQueryBuilder } from "kysely";
import { wallTimeAt } from "../../src/rules/range/clubTime";
import { calls } from "../../src/validation/contract";
import { loadClubRow } from "../clubs/loadClubRow";
import { takeTurn } from "../clubs/takeTurn";
import { fetchPage } from "../db/fetchPage";
import type { Tables } from "../db/tables";
import { found, Refusal } from "../http/refusal";
import type { Resource } from "../http/route";
import { findGun } from "./findGun";
import { saveGun } from "./saveGun";

export const guns: Resource = ({ route, db, now }) => {
  const gunsOf = (clubId: string): SelectQueryBuilder<Tables, "guns", Tables["guns"]> =>
    db
      .selectFrom("guns")
      .selectAll()
      .where("clubId", "=", clubId)
      .orderBy((row) => row("status", "=", "retired"))
      .orderBy("label")
      .orderBy("id");

  route(calls.listGuns, ({ caller, query }) => fetchPage(gunsOf(caller.clubId), query.offset));

  route(calls.listBookableGuns, ({ caller, query }) =>
    fetchPage(gunsOf(caller.clubId).where("status", "=", "ok"), query.offset),
  );

  route(calls.getGun, ({ caller, params }) => findGun(db, caller.clubId, params.id));

  route(calls.saveGun, ({ caller, params: { id }, body }) =>
    takeTurn(db, caller, (transaction, club) => saveGun(transaction, club.id, id, body)),
  );

  route(calls.listMaintenance, async ({ caller, params, query }) => {
    const gun = await findGun(db, caller.clubId, params.id);
    return fetchPage(
      db
        .selectFrom("maintenanceLogs as log")
        .leftJoin("users", "users.id", "log.byUserId")
        .selectAll("log")
        .select("users.name as byName")
        .where("gunId", "=", gun.id)
        .orderBy("log.date", "desc")
        .orderBy("log.createdAt", "desc")
        .orderBy("log.id"),
      query.offset,
    );
  });

  route(calls.logMaintenance, async ({ caller, params, body }) => {
    const gun = await findGun(db, caller.clubId, params.id);
    const { timezone } = await loadClubRow(db, caller.clubId);
    if (body.date > wallTimeAt(timezone, now()).date) throw new Refusal("futureDate");
    const saved = await db
      .insertInto("maintenanceLogs")
      .values({ ...body, gunId: gun.id, byUserId: caller.userId, createdAt: now() })
      .onConflict((conflict) =>
        conflict
          .column("id")
          .doUpdateSet({ date: body.date, work: body.work })
          .where("maintenanceLogs.byUserId", "=", caller.userId)
          .where("maintenanceLogs.gunId", "=", gun.id),
      )
      .returning("id")
      .executeTakeFirst();
    found(saved);
    return {};
  });

  route(calls.deleteMaintenance, async ({ caller, params }) => {
    const gun = await findGun(db, caller.clubId, params.id);
    const { id, byUserId } = found(
      await db
        .selectFrom("maintenanceLogs")
        .select(["id", "byUserId"])
        .where((row) => row.and({ id: params.entryId, gunId: gun.id }))
        .executeTakeFirst(),
    );
    if (byUserId !== caller.userId && caller.role !== "admin") throw new Refusal("forbidden");
    await db.deleteFrom("maintenanceLogs").where("id", "=", id).execute();
    return {};
  });
};
