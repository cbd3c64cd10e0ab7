import { z } from "zod";
import type { Profile } from "../../validation/contract/accounts";

/**
 * By user id, the accounts that a sign-in replaced while they were open, as after a server is wiped.
 * Any server can vouch for any email, so an email stops counting once its owner signs out.
 */
export const formerAccountsSchema = z.record(
  z.string(),
  z.object({
    email: z.string().nullable(),
    /** The user ids that have signed in with that email since. */
    heirs: z.array(z.string()),
  }),
);

type FormerAccounts = z.infer<typeof formerAccountsSchema>;
type Person = Pick<Profile, "id" | "email">;

const withEmail = (
  former: FormerAccounts,
  email: string,
  change: (heirs: string[]) => FormerAccounts[string],
): FormerAccounts =>
  Object.fromEntries(
    Object.entries(former).map(([id, each]) => [
      id,
      each.email === email ? change(each.heirs) : each,
    ]),
  );

export const without = (former: FormerAccounts, ids: string[]): FormerAccounts =>
  Object.fromEntries(Object.entries(former).filter(([id]) => !ids.includes(id)));

export const afterSignIn = (
  former: FormerAccounts,
  replaced: Person | null,
  { id, email }: Person,
): FormerAccounts => {
  const all = replaced
    ? { ...former, [replaced.id]: { email: replaced.email, heirs: [] } }
    : former;
  return withEmail(without(all, [id]), email, (heirs) => ({
    email,
    heirs: [...new Set([...heirs, id])],
  }));
};

export const afterSignOut = (former: FormerAccounts, { email }: Person): FormerAccounts =>
  withEmail(former, email, (heirs) => ({ email: null, heirs }));

/** This user's id, and those of the former accounts that have passed to it. */
export const idsOf = (former: FormerAccounts, userId: string): string[] => [
  userId,
  ...Object.keys(former).filter((id) => former[id]?.heirs.includes(userId)),
];
