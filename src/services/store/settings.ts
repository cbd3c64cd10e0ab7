import type { z } from "zod";
import { openSlot } from "./slot";
import type { Store } from "./store";

export type Settings<T> = {
  get(): T;
  update(changes: Partial<T>): void;
  subscribe(listener: () => void): () => void;
};

/** A record whose every field has a default in its schema. */
export const openSettings = <T>(store: Store, key: string, schema: z.ZodType<T>): Settings<T> => {
  const slot = openSlot(store, key, schema);
  const defaults = schema.parse({});
  const get = (): T => slot.get() ?? defaults;
  return {
    get,
    update: (changes) => slot.set({ ...get(), ...changes }),
    subscribe: slot.subscribe,
  };
};
