import * as SecureStore from "expo-secure-store";
import type { Vault } from "../store/disk";

export const vault: Vault = {
  get: (key) => SecureStore.getItemAsync(key),
  // A sync that is under way when the screen locks must still find its token.
  set: (key, secret) =>
    SecureStore.setItemAsync(key, secret, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  remove: (key) => SecureStore.deleteItemAsync(key),
};
