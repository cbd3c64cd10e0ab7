import { type AxiosAdapter, AxiosError } from "axios";
import type { Language } from "../../validation/basics";
import {
  CODE_LIFETIME_MS,
  type CodeSent,
  type Profile,
  type ProfileChanges,
} from "../../validation/contract/accounts";
import { type Api, createApi } from "../api/api";
import type { Platform } from "../platform";
import { openSettings, type Settings } from "../store/settings";
import type { Store } from "../store/store";
import { type AccountState, accountStateSchema } from "./accountState";
import { afterSignIn, afterSignOut } from "./formerAccounts";
import { isSolo, newSoloProfile, SOLO_ID } from "./solo";
import { openTokenKeeper } from "./tokenKeeper";

export type Account = {
  state: Settings<AccountState>;
  serverUrl(): string;
  /** Signs its calls as this one user, and never as whoever signs in later. */
  apiFor(serverUrl: string, userId: string | null): Api;
  requestCode(serverUrl: string, email: string, language: Language): Promise<CodeSent>;
  /** Whether a code has been asked for, and may still work. */
  awaitsCode(): boolean;
  signIn(serverUrl: string, email: string, code: string): Promise<void>;
  /** Opens the logbook that needs no account. */
  goSolo(): void;
  /** With the versions that the user has `seen`, another phone's changes stand. */
  saveProfile(changes: ProfileChanges): Promise<void>;
  /** Fetches role, club and paid tier again. */
  refreshProfile(): Promise<void>;
  /** Works offline, and leaves the account's records on the phone. */
  signOut(): Promise<void>;
  /** Deletes it on the server, and marks it for wiping from the phone. */
  deleteAccount(code: string): Promise<void>;
};

const noServer: AxiosAdapter = () => Promise.reject(new AxiosError("There is no account"));

export const openAccount = (
  store: Store,
  { vault, transport, defaultServerUrl, now }: Platform,
): Account => {
  const state = openSettings(store, "account", accountStateSchema);
  const tokens = openTokenKeeper(vault);
  const serverUrl = (): string => state.get().serverUrl ?? defaultServerUrl;
  const currentId = (): string | null => state.get().profile?.id ?? null;

  // A token counts only beside its stored profile, since the iOS keychain outlives a reinstall.
  const tokenOf = async (url: string, userId: string | null): Promise<string | null> => {
    const token = await tokens.get(url, userId);
    return currentId() === userId ? token : null;
  };
  const apiFor: Account["apiFor"] = (url, userId) =>
    createApi({
      serverUrl: url,
      transport: userId === SOLO_ID ? noServer : transport,
      token: () => tokenOf(url, userId),
      onSignedOut: async (refused, reason) => {
        const stillInUse = refused === (await tokenOf(url, userId));
        if (!stillInUse || userId === null || currentId() !== userId || serverUrl() !== url) return;
        if (reason === "signedOut" || refused === null) state.update({ expired: true });
        else state.update({ deleted: state.get().deleted ?? "reported" });
      },
    });
  const api = (): Api => apiFor(serverUrl(), currentId());
  // Answers can overtake each other on a slow link, and an older profile must not replace a newer.
  let turns = 0;
  let keptTurn = 0;
  // An answer also shows that the token works, where the keychain was only locked for a while.
  const keepProfile = (profile: Profile, turn = ++turns): void => {
    if (turn < keptTurn) return;
    keptTurn = turn;
    const { profile: kept, expired } = state.get();
    if (kept?.id === profile.id && (expired || JSON.stringify(kept) !== JSON.stringify(profile)))
      state.update({ profile, expired: false });
  };
  /** Nothing of one person's visit carries over to the next. */
  const switchTo = (profile: Profile | null, rest: Partial<AccountState>): void => {
    const { profile: leaving, soloProfile, language } = state.get();
    state.update({
      profile,
      soloProfile: isSolo(leaving) ? leaving : soloProfile,
      language: !profile
        ? null
        : profile.unfinished || profile.id === leaving?.id
          ? language
          : profile.language,
      profileDraft: null,
      awaitedCode: null,
      expired: false,
      deleted: null,
      offer: "settled",
      ...rest,
    });
    store.checkpoint();
  };

  return {
    state,
    serverUrl,
    apiFor,
    requestCode: async (url, email, language) => {
      const sent = await apiFor(url, null).requestCode({ body: { email, language } });
      state.update({ awaitedCode: { ...sent, email, serverUrl: url, at: now() } });
      return sent;
    },
    awaitsCode: () => now() - (state.get().awaitedCode?.at ?? -Infinity) < CODE_LIFETIME_MS,
    signIn: async (url, email, code) => {
      const { token, profile } = await apiFor(url, null).verifyCode({ body: { email, code } });
      await tokens.set({ serverUrl: url, userId: profile.id, token });
      const { profile: replaced, formerAccounts } = state.get();
      const samePerson = isSolo(replaced) || replaced?.email === profile.email;
      switchTo(profile, {
        serverUrl: url,
        offer: "due",
        profileDraft: profile.unfinished && samePerson ? replaced : null,
        formerAccounts: afterSignIn(formerAccounts, isSolo(replaced) ? null : replaced, profile),
      });
    },
    goSolo: () => switchTo(state.get().soloProfile ?? newSoloProfile(now()), {}),
    saveProfile: async ({ seen, ...changes }) => {
      const { profile } = state.get();
      keepProfile(
        profile && isSolo(profile)
          ? { ...profile, ...changes, unfinished: false }
          : await api().saveProfile({ body: { ...changes, seen } }),
      );
    },
    refreshProfile: async () => {
      const turn = ++turns;
      keepProfile(await api().getProfile(), turn);
    },
    deleteAccount: async (code) => {
      const userId = currentId();
      await api().deleteAccount({ body: { code } });
      if (currentId() === userId) state.update({ deleted: "confirmed" });
    },
    signOut: async () => {
      const url = serverUrl();
      const token = await tokenOf(url, currentId());
      const { profile, formerAccounts, deleted } = state.get();
      if (!profile) return;
      switchTo(null, { deleted, formerAccounts: afterSignOut(formerAccounts, profile) });
      await tokens.remove();
      if (deleted) store.scrub();
      if (token === null || deleted) return;
      // Offline, the server cannot be told; the token is gone from the phone all the same.
      createApi({ serverUrl: url, transport, token: async () => token, onSignedOut: () => {} })
        .signOut()
        .catch(() => {});
    },
  };
};
