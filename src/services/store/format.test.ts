import { memoryDisk } from "../../../testing/fakes/memoryDisk";
import type { Platform } from "../platform";
import { createServices } from "../services";
import sample from "./format-1.sample.json";

// The sample is what phones hold. Never write it anew: a change that breaks it needs a migration.
const openSample = (changes = {}) =>
  createServices({
    openDisk: (name) => memoryDisk({ ...sample[name], ...changes }),
    now: Date.now,
  } as unknown as Platform);

test("a store in format 1 opens with every record", () => {
  const services = openSample();
  expect(services.account.state.get()).toMatchObject({
    language: "de",
    profile: { name: "Shooter" },
  });
  const { sessions, verdicts, goals, badges, reminders, logbook, preferences, sync } =
    services.workspace()!;

  const [match, training] = sessions.all();
  expect(match.shots.map((shot) => shot.tenths)).toEqual([
    104, 97, 68, 109, 100, 101, 99, 102, 103, 105,
  ]);
  expect(match.shots[1]).toMatchObject({ position: { x: 125, y: -300 }, source: "plot" });
  expect(match.shots[9].at - match.shots[8].at).toBe(30_000);
  expect(match).toMatchObject({ feeling: 4, note: "Rückenwind", sighters: [{ tenths: 92 }] });
  expect(match.read).toMatchObject({
    flags: ["below7", "snatch"],
    keyShotIdxs: expect.arrayContaining([2]),
  });
  expect(training.shots[0]).toMatchObject({ tenths: 100, innerTen: true, source: "voice" });
  expect(sessions.rows().map(({ mark, data }) => [mark, data?.totalTenths])).toEqual([
    ["synced", 988],
    ["pending", 180],
    ["pending", undefined],
  ]);

  expect(verdicts.all()).toMatchObject([{ sessionId: match.id, text: "Hold longer." }]);
  expect(goals.rows()).toMatchObject([{ mark: "parked", data: { targetTenths: 6205 } }]);
  expect(badges.all()).toMatchObject([{ code: "firstSession" }]);
  expect(reminders.all()).toMatchObject([{ fireAt: Date.UTC(2026, 10, 9, 17) }]);
  expect(preferences.get().leftThumb).toBe(true);
  expect(sync.state().syncedAt).not.toBeNull();
  expect(logbook.undo()).toMatchObject({ session: { shots: [{ tenths: 106 }] } });
});

test("a store in a newer format is refused", () => {
  expect(() => openSample({ format: "2" })).toThrow("newerFormat");
});
