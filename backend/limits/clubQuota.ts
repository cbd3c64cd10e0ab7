import { millisecondsInDay } from "date-fns/constants";
import { calls, type RefusalCode } from "../../src/validation/contract";
import type { clubCalls } from "../../src/validation/contract/clubs";
import type { Charged } from "../../src/validation/contract/fees";
import type { rangeCalls } from "../../src/validation/contract/range";
import type { RestCall, RestCallInput } from "../../src/validation/contract/restCall";
import type { User } from "../accounts/tokens";
import type { Backend } from "../backend";
import { Refusal } from "../http/refusal";
import type { Route } from "../http/route";
import { type Allowance, allowanceOf, type Limit } from "./allowance";

/** A row with its indexes, its reminder and its entry in `changes`, without what was typed. */
const RECORD_BYTES = 1000;

/** Deleting frees nothing, since a deleted record leaves a tombstone for the members' phones. */
export const CLUB_BYTES: Limit = { name: "club", most: 2e9, periodMs: 365_000 * millisecondsInDay };
/** So that no member can use up their club's room, or get more by founding club after club. */
export const SHARE_BYTES: Limit = {
  name: "clubShare",
  most: 1e7,
  periodMs: 30 * millisecondsInDay,
};

type ClubCalls = typeof clubCalls & typeof rangeCalls;

type RecordsAdded = {
  [Name in keyof ClubCalls as ClubCalls[Name]["method"] extends "GET" | "DELETE" ? never : Name]:
    number | ((input: RestCallInput<ClubCalls[Name]>) => number);
};

/** The most records that each call can add. One that adds none works in a full club too. */
const RECORDS_ADDED: RecordsAdded = {
  createClub: 50, // With room for its timetable and its instructions for paying.
  joinClub: 1,
  saveVerdict: 1,
  bookLane: ({ body }) => body.weeks,
  chargeMembers: ({ body }) => body.fees.length,
  saveFee: 1,
  saveGun: 1,
  logMaintenance: 1,
  saveCompetition: 1,
  registerEntrant: ({ body }) => Number(body.registered),
  leaveClub: 0,
  saveClub: 0,
  renewInviteCode: 0,
  startTrial: 0,
  setMemberRole: 0,
  saveTimetable: 0,
  cancelBooking: 0,
  saveFeeInstructions: 0,
  reportFeePaid: 0,
  markFee: 0,
  seedCompetition: 0,
  unseedCompetition: 0,
  saveEntryTotal: 0,
  closeCompetition: 0,
};

const ADDED_BY = new Map<RestCall, number | ((input: never) => number)>(
  Object.entries(RECORDS_ADDED).map(([name, added]) => [calls[name as keyof RecordsAdded], added]),
);

const paidFrom = async <T>(
  allowance: Allowance,
  bytes: number,
  refusal: RefusalCode,
  work: () => Promise<T>,
  unusedBy: (reply: T) => number,
): Promise<T> => {
  if (!(await allowance.spend(bytes))) throw new Refusal(refusal);
  const reply = await work().catch(async (error: unknown) => {
    await allowance.refund(bytes);
    throw error;
  });
  const unused = unusedBy(reply);
  if (unused > 0) await allowance.refund(unused);
  return reply;
};

/** Charges what a call can add to a club to the caller and to the club, before it runs. */
export const withClubQuota =
  (route: Route, backend: Backend): Route =>
  (call, handler) => {
    const added = ADDED_BY.get(call) ?? 0;
    route(call, (input) => {
      const serve = (): ReturnType<typeof handler> => handler(input);
      const records = typeof added === "number" ? added : added(input as never);
      if (records === 0) return serve();
      const { userId, clubId } = input.caller as User;
      const bytes = records * RECORD_BYTES + Buffer.byteLength(JSON.stringify(input.request.body));
      // A whole club's charge is a tenth of a share, and is sent again for a lost reply or a new member.
      const unusedBy = (reply: unknown): number => {
        const made = Math.max(1, (reply as Partial<Charged>).added ?? records);
        return Math.floor(bytes * (1 - made / records));
      };
      const inClub = (): ReturnType<typeof handler> =>
        clubId
          ? paidFrom(allowanceOf(backend, CLUB_BYTES, clubId), bytes, "clubFull", serve, unusedBy)
          : serve();
      const share = allowanceOf(backend, SHARE_BYTES, userId);
      return paidFrom(share, bytes, "clubShareUsed", inClub, unusedBy);
    });
  };
