import { expect, test } from "@playwright/test";
import { createApi } from "../src/services/api/api";
import {
  bookLane,
  MONDAY,
  refusalOf,
  saveCompetition,
  saveGun,
} from "../testing/builders/rangeBuilders";
import { foundClub } from "./support/clubSteps";
import { DATABASES, onTwoServers } from "./support/twoServers";

for (const database of DATABASES) {
  test(`of 50 at once on two servers and ${database}, one gets the lane, the gun or the seeding`, () =>
    onTwoServers(database, async (servers) => {
      const { owner: admin, athletes } = await foundClub(servers[0], [..."ABCDE"], { lanes: 50 });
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
    }));
}
