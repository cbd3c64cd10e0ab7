import { calls } from "../../src/validation/contract";
import type { Member } from "../accounts/tokens";
import { fetchPage } from "../db/fetchPage";
import type { Db, Tables } from "../db/tables";
import type { ClubRow } from "../db/tables/clubs";
import { found, Refusal } from "../http/refusal";
import type { Resource } from "../http/route";
import { mergeSave } from "../http/seen";
import { currentMembers } from "./currentMembers";
import { handOver } from "./handOver";
import { leaveClub } from "./leaveClub";
import { lockClub } from "./lockClub";

type Membership = Tables["memberships"];

export const members: Resource = ({ route, db, now }) => {
  /** Changes a member under the club's lock. Only the owner can change the owner. */
  const changeMember = <Changes extends Partial<Membership>>(
    caller: Member,
    userId: string,
    change: (transaction: Db, club: ClubRow, member: Membership) => Promise<Changes>,
  ): Promise<Changes> =>
    db.transaction().execute(async (transaction) => {
      const club = await lockClub(transaction, caller.clubId);
      const member = found(
        await currentMembers(transaction, club.id)
          .selectAll("memberships")
          .where("userId", "=", userId)
          .executeTakeFirst(),
      );
      if (userId === club.ownerId && userId !== caller.userId) throw new Refusal("ownerStays");
      const changes = await change(transaction, club, member);
      await transaction
        .updateTable("memberships")
        .set(changes)
        .where("id", "=", member.id)
        .execute();
      return changes;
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
    changeMember(caller, params.id, async (transaction, club, member) => {
      const { role } = mergeSave(member, body);
      if (role !== "admin") await handOver(transaction, club, params.id, now());
      return { role };
    }),
  );

  route(calls.removeMember, ({ caller, params }) =>
    changeMember(caller, params.id, async (transaction, club) => {
      await leaveClub(transaction, params.id, now());
      return { barredCode: params.id === caller.userId ? null : club.inviteCode };
    }).then(() => ({})),
  );
};
