import { calls } from "../../src/validation/contract";
import type { Member } from "../accounts/tokens";
import { fetchPage } from "../db/fetchPage";
import type { Db } from "../db/tables";
import type { ClubRow } from "../db/tables/clubs";
import { found, Refusal } from "../http/refusal";
import type { Resource } from "../http/route";
import { currentMembers } from "./currentMembers";
import { handOver } from "./handOver";
import { leaveClub } from "./leaveClub";
import { lockClub } from "./lockClub";

export const members: Resource = ({ route, db, now }) => {
  /** Changes a member under the club's lock. Only the owner can change the owner. */
  const changeMember = (
    caller: Member,
    userId: string,
    change: (transaction: Db, club: ClubRow, membershipId: string) => Promise<void>,
  ): Promise<Record<string, never>> =>
    db.transaction().execute(async (transaction) => {
      const club = await lockClub(transaction, caller.clubId);
      const { id } = found(
        await currentMembers(transaction, club.id)
          .select("memberships.id")
          .where("userId", "=", userId)
          .executeTakeFirst(),
      );
      if (userId === club.ownerId && userId !== caller.userId) throw new Refusal("ownerStays");
      await change(transaction, club, id);
      return {};
    });

  route(calls.listMembers, ({ caller, query }) =>
    fetchPage(
      currentMembers(db, caller.clubId)
        .selectAll("memberships")
        .select("name")
        .orderBy(({ fn }) => fn("lower", ["name"]))
        .orderBy("userId"),
      query.offset,
    ),
  );

  route(calls.setMemberRole, ({ caller, params, body }) =>
    changeMember(caller, params.id, async (transaction, club, membershipId) => {
      if (body.role !== "admin") await handOver(transaction, club, params.id, now());
      await transaction
        .updateTable("memberships")
        .set(body)
        .where("id", "=", membershipId)
        .execute();
    }),
  );

  route(calls.removeMember, ({ caller, params }) =>
    changeMember(caller, params.id, (transaction) => leaveClub(transaction, params.id, now())),
  );
};
