import type { ClubPlan } from "../../../src/rules/club/clubPlan";
import type { Role } from "../../../src/validation/basics";

export type ClubTables = {
  clubs: ClubPlan & {
    id: string;
    name: string;
    lanes: number;
    timezone: string;
    inviteCode: string;
    /** Null once the last member has left, which closes the club. */
    ownerId: string | null;
    createdAt: number;
  };
  memberships: {
    id: string;
    userId: string;
    clubId: string;
    role: Role;
    joinedAt: number;
    leftAt: number | null;
    /** For a member whom an admin removed: the invite code of that time, which no longer admits them. */
    barredCode: string | null;
  };
  invoices: {
    id: string;
    /** The club and the start of the period. It is unique, so no period is billed twice. */
    idempotencyKey: string;
    clubId: string;
    periodStart: number;
    periodEnd: number;
    amountCents: number;
    paidAt: number | null;
    /** Who owned the club then. */
    billedTo: string | null;
  };
  /** Sign-ins on the billing page. Unlike a phone's token, one expires and opens nothing else. */
  billingVisits: { hash: string; userId: string; expiresAt: number };
};

export type ClubRow = ClubTables["clubs"];
export type InvoiceRow = ClubTables["invoices"];
