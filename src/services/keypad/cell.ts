import { createSignal } from "../store/signal";

/** A value outside React's state: two presses can come before one render, and few parts show it. */
export type Cell<T> = {
  get(): T;
  set(next: T): void;
  subscribe(listener: () => void): () => void;
};

export const createCell = <T>(first: T): Cell<T> => {
  const { emit, subscribe } = createSignal();
  let value = first;
  return {
    subscribe,
    get: () => value,
    set: (next) => {
      if (next === value) return;
      value = next;
      emit();
    },
  };
};
