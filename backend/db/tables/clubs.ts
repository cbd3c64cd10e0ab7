import type { PlanDates } from "../../../src/rules/paidAccess";
import type { Role } from "../../../src/validation/basics";

export type ClubTables = {
  clubs: PlanDates & {
    id: string;
    name: string;
    lanes: number;
    timezone: string;
    inviteCode: string;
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
  };
};
