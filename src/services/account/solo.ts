import type { Profile } from "../../validation/contract/accounts";

/** Owns what is logged without an account. No server gives out this id. */
export const SOLO_ID = "00000000-0000-0000-0000-000000000000";

export const isSolo = (profile: Profile | null): boolean => profile?.id === SOLO_ID;

export const newSoloProfile = (createdAt: number): Profile => ({
  id: SOLO_ID,
  email: "",
  name: "",
  language: "en",
  discipline: "rifle",
  hand: "right",
  unfinished: true,
  role: "athlete",
  clubId: null,
  club: null,
  premiumUntil: null,
  createdAt,
});
