import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { expect, test } from "@playwright/test";
import { createApi } from "../src/services/api/api";
import type { Session } from "../src/validation/records/session";
import { buildHistory, seededRandom } from "../testing/builders/sessionBuilders";
import { spawnBackend } from "./support/backendProcess";
import { addUser } from "./support/steps";

const KILLS = 20;
const UPLOADERS = 4;

test("killing the server during uploads loses no acknowledged session and leaves no partial one", async () => {
  test.slow();
  const environment = { DATA_DIR: mkdtempSync(join(tmpdir(), "shot-log-")) };
  const random = seededRandom(4);
  let backend = await spawnBackend(environment);
  try {
    const { id: userId, token } = await addUser(backend);
    const connect = () =>
      createApi({ serverUrl: backend.url, token: async () => token, onSignedOut: () => {} });
    const sent = new Map<string, Session>();
    const acknowledged: string[] = [];

    for (let kill = 0; kill < KILLS; kill++) {
      const api = connect();
      const uploadOne = async () => {
        const [record] = buildHistory(1, userId, sent.size);
        sent.set(record.id, record);
        await api.putSession({ params: { id: record.id }, body: { editedAt: 1, record } });
        acknowledged.push(record.id);
      };
      await uploadOne();
      const uploaders = Array.from({ length: UPLOADERS }, async () => {
        for (;;) await uploadOne();
      }).map((uploader) => uploader.catch((error) => error.message));
      await sleep(20 + random() * 100);
      await backend.stop("SIGKILL");
      expect(await Promise.all(uploaders)).toEqual(Array(UPLOADERS).fill("offline"));
      backend = await spawnBackend(environment);
    }

    const api = connect();
    const pulled: string[] = [];
    for (let cursor: string | undefined, more = true; more;) {
      const page = await api.pullChanges({ query: { cursor } });
      for (const { id, record } of page.changes) {
        expect(record).toEqual(sent.get(id));
        pulled.push(id);
      }
      ({ cursor, more } = page);
    }
    const listed: string[] = [];
    for (let offset: number | null = 0; offset !== null;) {
      const page = await api.listSessions({ query: { offset } });
      listed.push(...page.items.map(({ id }) => id));
      offset = page.next;
    }
    expect(pulled).toEqual(expect.arrayContaining(acknowledged));
    expect(listed.sort()).toEqual(pulled.sort());
  } finally {
    await backend.stop();
    rmSync(environment.DATA_DIR, { recursive: true });
  }
});
