import fc from "fast-check";
import { sum } from "../../utils/numbers";
import { seedRelays } from "./seeding";

const result = fc
  .tuple(fc.boolean(), fc.integer({ min: 10, max: 60 }), fc.nat(100))
  .map(([decimal, shotCount, tenths]) => ({
    decimal,
    shotCount,
    totalTenths: shotCount * tenths,
    innerTens: 0,
  }));

test("relays fill lane by lane, best average first and those with none last", () => {
  const field = fc.array(fc.array(result, { maxLength: 5 }));
  fc.assert(
    fc.property(field, fc.integer({ min: 1, max: 8 }), (histories, size) => {
      const places = seedRelays(
        histories.map((results, id) => ({ id: `${id}`, results })),
        size,
        0,
      );
      const lift = histories.flat().some(({ decimal }) => decimal) ? 45 : 0;
      const averages = places.map(({ id }) => {
        const shots = histories[id].flatMap(({ decimal, shotCount, totalTenths }) =>
          Array(shotCount).fill((10 * totalTenths) / shotCount + (decimal ? 0 : lift)),
        );
        return shots.length === 0 ? -1 : sum(shots) / shots.length;
      });
      expect(averages).toEqual([...averages].sort((a, b) => b - a));
      expect(places.map(({ average }) => average ?? -1)).toEqual(averages.map(Math.round));
      expect(places.map(({ relay, lane }) => (relay - 1) * size + lane)).toEqual(
        histories.map((_, index) => index + 1),
      );
      for (const { relay, lane, startTime } of places) {
        expect(lane).toBeLessThanOrEqual(size);
        expect(startTime).toBe((relay - 1) * 75 * 60_000);
      }
    }),
    { seed: 1 },
  );
});
