import { planStatusAt } from "../../src/rules/club/paidAccess";
import type { Role } from "../../src/validation/basics";
import { calls } from "../../src/validation/contract";
import type { ClubRecord } from "../../src/validation/contract/clubs";
import { changePlan } from "../billing/changePlan";
import { hasOpenInvoice } from "../billing/invoices";
import type { ClubRow } from "../db/tables/clubs";
import type { Resource } from "../http/route";
import { isAmong } from "../http/seen";
import { createClub, joinClub, newInviteCode } from "./enterClub";
import { leaveClub } from "./leaveClub";
import { loadClubRow } from "./loadClubRow";
import { members } from "./members";
import { saveClub } from "./saveClub";
import { scoreboard } from "./scoreboard";
import { takeTurn } from "./takeTurn";
import { updateClub } from "./updateClub";

export const clubs: Resource = (backend) => {
  const { route, db, now } = backend;

  const shownTo = async (role: Role, club: ClubRow): Promise<ClubRecord> => ({
    ...club,
    trialUsed: club.trialEndsAt !== null,
    invoiceOpen: role === "admin" ? await hasOpenInvoice(db, club, now()) : null,
    inviteCode: role === "athlete" ? null : club.inviteCode,
    planStatus: planStatusAt(club, now()),
  });

  route(calls.createClub, async ({ caller, body }) =>
    shownTo("admin", await createClub(backend, caller.userId, body)),
  );

  route(calls.joinClub, async ({ caller, body }) =>
    shownTo(caller.role ?? "athlete", await joinClub(backend, caller, body.code)),
  );

  route(calls.leaveClub, async ({ caller }) => {
    await db.transaction().execute((transaction) => leaveClub(transaction, caller.userId, now()));
    return {};
  });

  route(calls.getClub, async ({ caller }) =>
    shownTo(caller.role, await loadClubRow(db, caller.clubId)),
  );

  route(calls.saveClub, async ({ caller, body }) =>
    shownTo(caller.role, await saveClub(backend, caller.clubId, body)),
  );

  route(calls.renewInviteCode, async ({ caller, body }) => {
    const renewed = await takeTurn(db, caller, async (transaction, club) =>
      isAmong(club, body?.seen ?? [club])
        ? updateClub(transaction, club.id, { inviteCode: newInviteCode() })
        : club,
    );
    return shownTo(caller.role, renewed);
  });

  route(calls.startTrial, async ({ caller }) =>
    shownTo(caller.role, await changePlan(backend, caller.clubId, "trial")),
  );

  members(backend);
  scoreboard(backend);
};
