import type { ClubSave } from "../../src/validation/contract/clubs";
import type { Backend } from "../backend";
import { alignReminders } from "../bookings/reminders";
import type { ClubRow } from "../db/tables/clubs";
import { Refusal } from "../http/refusal";
import { mergeSave } from "../http/seen";
import { lockClub } from "./lockClub";
import { updateClub } from "./updateClub";

/** Refuses to take away a lane that a booking or an open competition counts on. */
export const saveClub = ({ db, now }: Backend, clubId: string, save: ClubSave): Promise<ClubRow> =>
  db.transaction().execute(async (transaction) => {
    const input = mergeSave(await lockClub(transaction, clubId), save);
    const competitions = transaction
      .selectFrom("competitions")
      .select("id")
      .where("clubId", "=", clubId)
      .where("status", "!=", "closed")
      .where("relaySize", ">", input.lanes);
    const stranded = await transaction
      .selectFrom("bookings")
      .select("id")
      .where("clubId", "=", clubId)
      .where("status", "=", "booked")
      .where("end", ">", now())
      .where("lane", ">", input.lanes)
      .unionAll(competitions)
      .executeTakeFirst();
    if (stranded) throw new Refusal("lanesInUse");
    const club = await updateClub(transaction, clubId, input);
    await alignReminders(transaction, club, now());
    return club;
  });
