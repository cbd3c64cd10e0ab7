import fc from "fast-check";
import { buildSession } from "../../../testing/builders/sessionBuilders";
import { startBackend } from "../../../testing/drivers/testBackend";
import { createPhone } from "../../../testing/drivers/testPhone";
import { LIMITS, longTextSchema } from "../../validation/basics";
import { sessionSchema, SHOT_SOURCES, shotSchema } from "../../validation/records/session";

const HALF_AN_EMOJI = "\ud83c";

const within = (reach: number) => fc.integer({ min: -reach, max: reach });
const plotted = (x: fc.Arbitrary<number>, y = x) =>
  fc.record({ source: fc.constant("plot" as const), position: fc.record({ x, y }) });
const scored = (tenths: fc.Arbitrary<number>) =>
  fc.record({ source: fc.constantFrom(...SHOT_SOURCES), tenths, innerTen: fc.boolean() });

/** A session keeps to one of these, or mixes them, so that extreme reads come up. */
const STYLES = [
  scored(fc.nat(109)),
  scored(fc.nat(10).map((rings) => 10 * rings)),
  scored(fc.constantFrom(0, 100, 109)),
  scored(fc.constant(0)),
  scored(fc.constant(100)),
  plotted(within(300)),
  plotted(within(9000)),
  plotted(within(100_000)),
  plotted(fc.constant(0)),
  plotted(fc.constant(-1700)),
  plotted(fc.constant(0), within(2400)),
];
const anyShot = fc.oneof(...STYLES);
const shotsOf = (counts: number[]) =>
  fc
    .tuple(fc.constantFrom(anyShot, ...STYLES), fc.constantFrom(...counts))
    .chain(([style, count]) => fc.array(style, { minLength: count, maxLength: count }));

const noteOf = (unit: fc.Arbitrary<string>, length: number) =>
  fc.array(unit, { minLength: length, maxLength: length }).map((units) => units.join(""));
const awkward = fc.constantFrom("a", "🎯", "\0", "\u0001", "\n", '"', "\\", "十", HALF_AN_EMOJI);

const sessionArbitrary = fc.record({
  plan: fc.record({
    discipline: fc.constantFrom("rifle" as const, "pistol" as const),
    type: fc.constant("match" as const),
    plannedShots: fc.constant(60),
    decimal: fc.boolean(),
    hand: fc.constantFrom("right" as const, "left" as const),
    shotAt: fc.option(fc.integer({ min: 0, max: Date.UTC(2026, 0) }), { nil: undefined, freq: 2 }),
  }),
  sighters: shotsOf([0, 0, 0, 3, LIMITS.sighters]),
  shots: shotsOf([1, 10, 60, 60]),
  /** The phone's clock is set by this many hours in the middle of the session. */
  clockChange: within(12),
  feeling: fc.constantFrom(null, 1, 5),
  note: fc.oneof(fc.string({ unit: "binary" }), noteOf(awkward, LIMITS.textLength)),
  corrections: fc.array(
    fc.record({
      list: fc.constantFrom("shots" as const, "sighters" as const),
      index: fc.nat(10),
      remove: fc.nat(1),
      insert: fc.array(anyShot, { maxLength: 1 }),
    }),
    { maxLength: 3 },
  ),
});

test("whatever the logbook takes, the server accepts, and a second phone gets the same", async () => {
  const backend = await startBackend();
  const { email } = await backend.addUser();
  const phone = createPhone(backend);
  let clockError = 0;
  phone.platform.now = () => backend.now() + clockError;
  const { logbook, sessions, sync } = (await phone.signIn(email)).workspace()!;
  const second = (await createPhone(backend).signIn(email)).workspace()!;

  const expectOnBothPhones = async (id: string) => {
    const logged = sessions.get(id)!;
    await sync.run();
    await second.sync.run();
    expect([sync.state().error, sessions.unsynced()]).toEqual([undefined, []]);
    const stored = { ...logged, note: Buffer.from(logged.note).toString() };
    expect([sessions.get(id), second.sessions.get(id)]).toEqual([stored, stored]);
  };

  await fc.assert(
    fc.asyncProperty(sessionArbitrary, async ({ plan, feeling, note, ...given }) => {
      logbook.start(plan);
      const { id } = logbook.running()!.session;
      const storable = (shot) => plan.decimal || (shot.tenths ?? 0) % 10 === 0;
      logbook.setStage("sighting");
      logbook.add(given.sighters.filter(storable));
      clockError = given.clockChange * 3_600_000;
      logbook.goOn();
      logbook.setStage("shooting");
      logbook.add(given.shots.filter(storable));
      logbook.debrief({ feeling, note: longTextSchema.parse(note) });
      if (logbook.finish().fault === "needsAShot") return void logbook.discard();
      await expectOnBothPhones(id);

      for (const correction of given.corrections) logbook.change(id, correction);
      await expectOnBothPhones(id);
    }),
    { numRuns: 100, endOnFailure: true },
  );
  expect(second.sessions.list().length).toBeGreaterThan(80);
});

test("every field of a session and of a shot reaches a second phone", async () => {
  const backend = await startBackend();
  const { id: userId, email } = await backend.addUser();
  const session = buildSession([[1.25, -3], [0, 1], 9.1], { userId, feeling: 3, note: "Calm" });
  Object.assign(session.shots[0], { id: 2 ** 53 - 1, estimated: true, sightsMoved: true });
  Object.assign(session.shots[1], { source: "scan", estimated: true });
  Object.assign(session.shots[2], { sightsMoved: true });
  // A new field belongs in this sample.
  expect(Object.keys(session).sort()).toEqual(Object.keys(sessionSchema.shape).sort());
  expect(Object.keys(session.shots[0]).sort()).toEqual(Object.keys(shotSchema.shape).sort());

  const first = (await createPhone(backend).signIn(email)).workspace()!;
  first.sessions.save(session);
  await first.sync.run();
  const second = (await createPhone(backend).signIn(email)).workspace()!;
  await second.sync.run();
  expect(second.sessions.get(session.id)).toStrictEqual(session);
});
