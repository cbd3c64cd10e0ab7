import { randomUUID } from "node:crypto";
import type { Platform } from "../../src/services/platform";
import { createServices } from "../../src/services/services";
import { memoryDisk } from "../fakes/memoryDisk";
import { createTransport } from "../fakes/standIn";
import { SERVER_URL, type TestBackend } from "./testBackend";

/** A phone whose storage outlives its launches. */
export const createPhone = (backend: TestBackend) => {
  const disks = new Map<string, ReturnType<typeof memoryDisk>>();
  const secrets = new Map<string, string>();
  const { transport, network } = createTransport(backend.server);
  const platform: Platform = {
    transport,
    openDisk: (name) => disks.get(name) ?? disks.set(name, memoryDisk()).get(name)!,
    diskNames: () => [...disks.keys()].filter((name) => disks.get(name)!.values.size > 0),
    wipeDisk: (name) => disks.get(name)?.values.clear(),
    vault: {
      get: async (key) => secrets.get(key) ?? null,
      set: async (key, secret) => void secrets.set(key, secret),
      remove: async (key) => void secrets.delete(key),
    },
    now: backend.now,
    newId: randomUUID,
    defaultServerUrl: SERVER_URL,
    deviceLanguage: "en",
  };

  /** The services as after a kill: nothing is left but the storage. */
  const launch = () => createServices(platform);

  const signIn = async (email: string) => {
    const services = launch();
    await services.account.apiFor(SERVER_URL, null).requestCode({ body: { email } });
    await services.account.signIn(SERVER_URL, email, backend.codes.get(email)!);
    return services;
  };

  return { platform, network, disks, secrets, launch, signIn };
};
