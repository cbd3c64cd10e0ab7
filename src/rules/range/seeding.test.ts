import fc from "fast-check";
import { seedRelays } from "./seeding";

const form = fc
  .array(fc.integer({ min: 0, max: 10 }), { maxLength: 6 })
  .map((shots) => ({ shots: shots.length, rings: shots.reduce((a, b) => a + b, 0), innerTens: 0 }));

test("relays fill lane by lane, best average first and those with none last", () => {
  fc.assert(
    fc.property(fc.array(form), fc.integer({ min: 1, max: 8 }), (entrants, size) => {
      const places = seedRelays(entrants, size, 0);
      const averages = places.map(({ shots, rings }) => (shots ? rings / shots : -1));
      expect(averages).toEqual([...averages].sort((a, b) => b - a));
      expect(places.map(({ relay, lane }) => (relay - 1) * size + lane)).toEqual(
        entrants.map((_, index) => index + 1),
      );
      for (const { relay, lane, startTime } of places) {
        expect(lane).toBeLessThanOrEqual(size);
        expect(startTime).toBe((relay - 1) * 75 * 60_000);
      }
    }),
    { seed: 1 },
  );
});
