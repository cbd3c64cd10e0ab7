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
  codes: { email: string; salt: string; hash: string; tries: number; expiresAt: number };
  codeRequests: { id: string; email: string; address: string; at: number };
  tokens: { hash: string; userId: string; createdAt: number; usedAt: number };
  /** All that is kept of deleted accounts, so that their phones can be told. */
  deletedTokens: { hash: string; scrubbed: number };
};
