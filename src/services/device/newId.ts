import { getRandomValues } from "expo-crypto";

/** A random UUID. Browsers keep `randomUUID` from a page on plain HTTP, as on a club's own network. */
export const newId = (): string => {
  const random = getRandomValues(new Uint8Array(36));
  return "xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx".replace(/[xy]/g, (digit, place: number) => {
    const bits = random[place] ?? 0;
    return (digit === "x" ? bits % 16 : 8 + (bits % 4)).toString(16);
  });
};
