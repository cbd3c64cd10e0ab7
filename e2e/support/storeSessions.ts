import type { Page } from "@playwright/test";
import { openRecords } from "../../src/services/store/records";
import { openStore } from "../../src/services/store/store";
import { workspaceName } from "../../src/services/workspace";
import type { Session } from "../../src/validation/records/session";
import { memoryDisk } from "../../testing/fakes/memoryDisk";

/** The key under which the signed-in page keeps one of this user's records. */
export const storageKey = (page: Page, userId: string, key: string) =>
  `${workspaceName(new URL(page.url()).origin, userId)}/${key}`;

/** Puts finished sessions into the signed-in page's storage, as synced, and reloads it. */
export const storeSessions = async (page: Page, userId: string, sessions: Session[]) => {
  const disk = memoryDisk();
  const records = openRecords(openStore(disk), Date.now);
  for (const session of sessions)
    records.sessions.put({ ...session, userId }, { mark: "synced", editedAt: session.startedAt });
  await page.evaluate(
    (json) => void Object.assign(localStorage, JSON.parse(json)),
    JSON.stringify(
      Object.fromEntries(
        [...disk.values].map(([key, value]) => [storageKey(page, userId, key), value]),
      ),
    ),
  );
  await page.reload();
};
