import { isOtherTab, type Store } from "../store/store";

/** Sync's way to write. Gives false where another browser tab wrote first, and nothing was kept. */
export const writeQuietly = async (store: Store, write: () => void): Promise<boolean> => {
  try {
    store.quietly(write);
    await store.durable();
    return true;
  } catch (error) {
    if (isOtherTab(error)) return false;
    throw error;
  }
};
