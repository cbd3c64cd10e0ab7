import { z } from "zod";
import type { Vault } from "../store/disk";

const VAULT_KEY = "token";
const secretSchema = z.object({ serverUrl: z.string(), userId: z.string(), token: z.string() });

type TokenKeeper = {
  /** Gives a token only to the server and the user that it was issued for. */
  get(serverUrl: string, userId: string | null): Promise<string | null>;
  set(secret: z.infer<typeof secretSchema>): Promise<void>;
  remove(): Promise<void>;
};

export const openTokenKeeper = (vault: Vault): TokenKeeper => ({
  get: async (serverUrl, userId) => {
    // A secret that is damaged, or that the keychain cannot decrypt, leads to a new sign-in.
    const secret = await vault
      .get(VAULT_KEY)
      .then((text) => secretSchema.parse(JSON.parse(text ?? "null")))
      .catch(() => undefined);
    return secret?.serverUrl === serverUrl && secret.userId === userId ? secret.token : null;
  },
  set: (secret) => vault.set(VAULT_KEY, JSON.stringify(secret)),
  remove: () => vault.remove(VAULT_KEY),
});
