import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, test } from "@playwright/test";
import { createApi } from "../src/services/api/api";
import { bookLane, MONDAY, refusalOf, saveCompetition, saveGun } from "../testing/rangeBuilders";
import { createPostgresDatabase, POSTGRES_URL } from "../testing/testDatabase";
import { spawnBackend } from "./support/backendProcess";
import { foundRange } from "./support/range";

const DATABASES = {
  SQLite: async () => {
    const folder = mkdtempSync(join(tmpdir(), "shot-log-"));
    return { environment: { DATA_DIR: folder }, drop: () => rmSync(folder, { recursive: true }) };
  },
  PostgreSQL: async () => {
    const { url, drop } = await createPostgresDatabase();
    return { environment: { DATABASE_URL: url }, drop };
  },
};

for (const [name, create] of Object.entries(DATABASES)) {
  test(`of 50 at once on two servers and ${name}, one gets the lane, the gun or the seeding`, async () => {
    test.skip(name === "PostgreSQL" && !POSTGRES_URL, "TEST_DATABASE_URL is not set");
    const { environment, drop } = await create();
    const servers = [await spawnBackend(environment), await spawnBackend(environment)];
    try {
      const { admin, athletes } = await foundRange(servers[0], ["A", "B", "C", "D", "E"], {
        lanes: 50,
      });
      const race = async (users, call, code) => {
        const outcomes = await Promise.all(
          Array.from({ length: 50 }, (_, index) => {
            const api = createApi({
              serverUrl: servers[index % 2].url,
              token: async () => users[index % users.length].token,
              onSignedOut: () => {},
            });
            return refusalOf(call(api, index));
          }),
        );
        expect(outcomes.filter((outcome) => outcome !== "accepted")).toMatchObject(
          Array(49).fill({ status: 409, code }),
        );
      };

      await race(
        athletes,
        (api, index) => bookLane(api, { time: `18:${10 + index}` }),
        "laneTaken",
      );
      const { id: gunId } = await saveGun(admin.api);
      await race(
        athletes,
        (api, index) => bookLane(api, { lane: index + 1, time: "10:00", gunId }),
        "gunTaken",
      );
      expect((await admin.api.getDayBoard({ query: { date: MONDAY } })).bookings).toHaveLength(2);

      const params = await saveCompetition(admin.api, { entrants: athletes.map(({ id }) => id) });
      await race([admin], (api) => api.seedCompetition({ params }), "notDraft");
      const { items } = await admin.api.listEntries({ params, query: { order: "relay" } });
      expect(items.map(({ lane }) => lane)).toEqual([1, 2, 3, 4, 5]);
    } finally {
      await Promise.all(servers.map((server) => server.stop()));
      await drop();
    }
  });
}
