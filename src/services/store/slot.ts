import { z } from "zod";
import type { Store } from "./store";

export const SET_ASIDE_PREFIX = "unreadable/";

/** One validated record under one key. */
export type Slot<T> = {
  /** The same object until the record changes; undefined where it is missing or unreadable. */
  get(): T | undefined;
  set(value: T): void;
  clear(): void;
  isUnreadable(): boolean;
  subscribe(listener: () => void): () => void;
};

/** A value that `isWhole` vouches for is read without its schema. */
export const openSlot = <T>(
  store: Store,
  key: string,
  schema: z.ZodType<T>,
  isWhole?: (value: Partial<T>) => boolean,
): Slot<T> => {
  let seen: { text: string | undefined; value: T | undefined } = {
    text: undefined,
    value: undefined,
  };

  const parse = (text: string): T | undefined => {
    try {
      const value = JSON.parse(text);
      return isWhole?.(value) ? value : schema.parse(value);
    } catch {
      // isUnreadable reports this, and setAside keeps the text.
      return undefined;
    }
  };
  // The disk is asked each time, so that a write never builds on what another tab has replaced.
  const get = (): T | undefined => {
    const text = store.get(key);
    if (text !== seen.text) seen = { text, value: text === undefined ? undefined : parse(text) };
    return seen.value;
  };
  const isUnreadable = (): boolean => get() === undefined && seen.text !== undefined;
  const setAside = (): void => {
    if (isUnreadable()) store.set(`${SET_ASIDE_PREFIX}${key}/${Date.now()}`, seen.text ?? "");
  };

  return {
    get,
    isUnreadable,
    set: (value) => {
      const text = JSON.stringify(z.encode(schema, value));
      setAside();
      seen = { text, value };
      store.set(key, text);
    },
    clear: () => {
      setAside();
      store.remove(key);
    },
    subscribe: (listener) => store.watch((changed) => changed === key && listener()),
  };
};
