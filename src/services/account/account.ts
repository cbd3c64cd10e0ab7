import { z } from "zod";
import type { ProfileInput } from "../../validation/forms/accountInput";
import { languageSchema } from "../../validation/basics";
import { type Profile, profileSchema } from "../../validation/contract/accounts";
import { type Api, createApi } from "../api/api";
import type { Platform } from "../platform";
import { openSettings, type Settings } from "../store/settings";
import type { Store } from "../store/store";

const stateSchema = z.object({
  language: languageSchema.nullable().default(null),
  /** Null uses the build's own address. */
  serverUrl: z.string().nullable().default(null),
  profile: profileSchema.nullable().default(null),
  /** The server has refused the token. Logging goes on, and sync waits for a new sign-in. */
  expired: z.boolean().default(false),
});

export type AccountState = z.output<typeof stateSchema>;

export type Account = {
  state: Settings<AccountState>;
  serverUrl(): string;
  /** Signs its calls as this one user, and never as whoever signs in later. */
  apiFor(serverUrl: string, userId: string | null): Api;
  signIn(serverUrl: string, email: string, code: string): Promise<void>;
  saveProfile(input: ProfileInput): Promise<void>;
  /** Fetches role, club and paid tier again. */
  refreshProfile(): Promise<void>;
  /** Works offline, and leaves the account's records on the phone. */
  signOut(): Promise<void>;
};

const VAULT_KEY = "token";
const secretSchema = z.object({ serverUrl: z.string(), userId: z.string(), token: z.string() });

export const openAccount = (
  store: Store,
  { vault, transport, defaultServerUrl }: Platform,
): Account => {
  const state = openSettings(store, "account", stateSchema);
  const serverUrl = (): string => state.get().serverUrl ?? defaultServerUrl;

  // A secret that is damaged, or that the keychain cannot decrypt, leads to a new sign-in.
  const readSecret = (): Promise<z.infer<typeof secretSchema> | undefined> =>
    vault
      .get(VAULT_KEY)
      .then((text) => secretSchema.parse(JSON.parse(text ?? "null")))
      .catch(() => undefined);
  // A token counts only beside its stored profile, since the iOS keychain outlives a reinstall.
  const tokenOf = async (url: string, userId: string | null): Promise<string | null> => {
    const secret = await readSecret();
    const current = state.get().profile?.id === userId;
    return current && secret?.serverUrl === url && secret.userId === userId ? secret.token : null;
  };
  const apiFor: Account["apiFor"] = (url, userId) =>
    createApi({
      serverUrl: url,
      transport,
      token: () => tokenOf(url, userId),
      onSignedOut: async (refused) => {
        const stillInUse = refused === (await tokenOf(url, userId));
        if (stillInUse && state.get().profile?.id === userId) state.update({ expired: true });
      },
    });
  const api = (): Api => apiFor(serverUrl(), state.get().profile?.id ?? null);
  // An answer also shows that the token works, where the keychain was only locked for a while.
  const keepProfile = (profile: Profile): void => {
    const { profile: kept, expired } = state.get();
    if (kept?.id === profile.id && (expired || JSON.stringify(kept) !== JSON.stringify(profile)))
      state.update({ profile, expired: false });
  };

  return {
    state,
    serverUrl,
    apiFor,
    signIn: async (url, email, code) => {
      const { token, profile } = await apiFor(url, null).verifyCode({ body: { email, code } });
      await vault.set(VAULT_KEY, JSON.stringify({ serverUrl: url, userId: profile.id, token }));
      state.update({
        profile,
        expired: false,
        serverUrl: url,
        language: state.get().language ?? (profile.unfinished ? null : profile.language),
      });
    },
    saveProfile: async (body) => keepProfile(await api().saveProfile({ body })),
    refreshProfile: async () => keepProfile(await api().getProfile()),
    signOut: async () => {
      const token = await tokenOf(serverUrl(), state.get().profile?.id ?? null);
      state.update({ profile: null, expired: false });
      await vault.remove(VAULT_KEY);
      // Offline, the server cannot be told; the token is gone from the phone all the same.
      createApi({
        serverUrl: serverUrl(),
        transport,
        token: async () => token,
        onSignedOut: () => {},
      })
        .signOut()
        .catch(() => {});
    },
  };
};
