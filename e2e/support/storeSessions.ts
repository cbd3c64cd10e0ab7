import type { Page } from "@playwright/test";
import { DATABASE, TABLE } from "../../src/services/device/browserDatabase";
import { openRecords } from "../../src/services/store/records";
import { openStore } from "../../src/services/store/store";
import { workspaceName } from "../../src/services/workspace";
import type { Session } from "../../src/validation/records/session";
import { memoryDisk } from "../../testing/fakes/memoryDisk";

/** The key under which the signed-in page keeps one of this user's records. */
export const storageKey = (page: Page, userId: string, key: string) =>
  `${workspaceName(new URL(page.url()).origin, userId)}/${key}`;

/** Sends JSON and a script as text, which is far quicker than Playwright's own copying. */
const inDatabase = (page: Page, script: string) =>
  page.evaluate<string>(`new Promise((resolve, reject) => {
    const opening = indexedDB.open("${DATABASE}");
    opening.onerror = () => reject(opening.error);
    opening.onsuccess = () => {
      const transaction = opening.result.transaction("${TABLE}", "readwrite");
      const table = transaction.objectStore("${TABLE}");
      const request = ${script};
      transaction.oncomplete = () => resolve(JSON.stringify(request?.result));
      transaction.onabort = () => reject(transaction.error);
      opening.result.close();
    };
  })`);

/** Everything that the app has stored in this browser, by key. */
export const readStorage = async (page: Page): Promise<Record<string, string>> =>
  Object.fromEntries(
    JSON.parse(await inDatabase(page, "table.getAll()")).map(({ key, text }) => [key, text]),
  );

export const countStorage = async (page: Page, prefix: string) =>
  Number(await inDatabase(page, `table.count(IDBKeyRange.bound("${prefix}", "${prefix}~"))`));

/** The app sees these from its next launch. */
export const writeStorage = (page: Page, values: Record<string, string>) =>
  inDatabase(
    page,
    `${JSON.stringify(Object.entries(values))}.forEach(([key, text]) => table.put({ key, text }))`,
  );

/** Puts finished sessions into the signed-in page's storage, as synced, and reloads it. */
export const storeSessions = async (page: Page, userId: string, sessions: Session[]) => {
  const disk = memoryDisk();
  const records = openRecords(openStore(disk), Date.now);
  for (const session of sessions)
    records.sessions.put({ ...session, userId }, { mark: "synced", editedAt: session.startedAt });
  await writeStorage(
    page,
    Object.fromEntries(
      [...disk.values].map(([key, text]) => [storageKey(page, userId, key), text]),
    ),
  );
  await page.reload();
};
