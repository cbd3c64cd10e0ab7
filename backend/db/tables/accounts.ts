import type { Generated } from "kysely";
import type { Discipline, Hand, Language } from "../../../src/validation/basics";

export type AccountTables = {
  users: {
    id: string;
    email: string;
    /** Empty until the profile is finished. */
    name: string;
    language: Language;
    discipline: Discipline;
    hand: Hand;
    premiumUntil: number | null;
    createdAt: number;
    /** The number of this user's latest entry in `changes`. */
    changeSeq: number;
    /** What the user's uploads take of the quota. */
    storedRecords: Generated<number>;
    storedBytes: Generated<number>;
  };
  /** The codes that have not been used. Each takes one of its email's few slots. */
  codes: {
    email: string;
    slot: number;
    digits: number;
    salt: string;
    hash: string;
    expiresAt: number;
  };
  allowances: { holderHash: string; name: string; spent: number; until: number };
  /** A revoked token is kept, so that its phone can still be told of the account's deletion. */
  tokens: {
    hash: string;
    userId: string;
    createdAt: number;
    usedAt: number;
    revoked: Generated<number>;
  };
  /** All that is kept of deleted accounts, so that their phones can be told. */
  deletedTokens: { hash: string };
  /** Deleted accounts that may still be in the files. `userId` is null once their rows are gone. */
  erasures: { id: string; userId: string | null; at: number };
};
