import type { Db } from "../db/tables";
import type { ClubRow, InvoiceRow } from "../db/tables/clubs";
import { billClub } from "./invoices";
import type { Visitor } from "./visits";

export type ListedInvoice = InvoiceRow & Pick<ClubRow, "name" | "timezone">;

export type Statement = {
  userId: string;
  club: ClubRow | undefined;
  invoices: ListedInvoice[];
  now: number;
};

/** The club that the visitor owns, with its invoices and any that they had for earlier clubs. */
export const loadStatement = async (
  db: Db,
  { userId, clubId }: Visitor,
  now: number,
): Promise<Statement> => {
  const club = clubId === null ? undefined : await billClub(db, clubId, now);
  const invoices = await db
    .selectFrom("invoices")
    .innerJoin("clubs", "clubs.id", "invoices.clubId")
    .selectAll("invoices")
    .select(["name", "timezone"])
    .where((row) => row("billedTo", "=", userId).or("ownerId", "=", userId))
    .orderBy("periodStart", "desc")
    .execute();
  return { userId, club, invoices, now };
};
