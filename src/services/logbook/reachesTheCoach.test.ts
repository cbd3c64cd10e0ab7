import { shotInput } from "../../../testing/builders/sessionBuilders";
import { startClub } from "../../../testing/drivers/accessTable";
import { PLAN } from "../../../testing/drivers/testLogbook";
import { createPhone } from "../../../testing/drivers/testPhone";

test("every change to a session survives a kill, syncs and reaches the coach", async () => {
  const { backend, athlete, coach } = await startClub();
  const phone = createPhone(backend);
  const other = (await createPhone(backend).signIn(athlete.email)).workspace()!;
  const first = (await phone.signIn(athlete.email)).workspace()!;
  first.logbook.start(PLAN);
  const { id } = first.logbook.running()!.session;

  /** Makes each change in a launch of its own, and gives the session as the coach then has it. */
  const afterAll = async (...changes) => {
    for (const change of changes) {
      backend.clock.offset += 40_000;
      expect(change(phone.launch().workspace()!.logbook).fault).toBeUndefined();
    }
    const { sync, sessions } = phone.launch().workspace()!;
    await sync.run();
    await other.sync.run();
    const { session } = await coach.api.reviewSession({ params: { id } });
    expect([session, other.sessions.get(id)]).toMatchObject(Array(2).fill(sessions.get(id)));
    return session;
  };
  const adding =
    (...shots) =>
    (logbook) =>
      logbook.add(shots.map(shotInput));
  const finish = (logbook) => logbook.finish();

  expect(
    await afterAll(
      adding(...Array(10).fill(10.3)),
      (logbook) => logbook.edit(id, { discipline: "pistol", note: "Between shots" }),
      (logbook) => logbook.addMoreShots(),
      (logbook) => logbook.setStage("sighting"),
      adding(7.7),
      (logbook) => logbook.markSights(id),
      (logbook) => logbook.setStage("shooting"),
      (logbook) => logbook.add([{ source: "keypad", tenths: 95, bearing: 90 }]),
      finish,
    ),
  ).toMatchObject({
    discipline: "pistol",
    plannedShots: 20,
    note: "Between shots",
    sighters: [{ tenths: 77, sightsMoved: true }],
    shots: [
      ...Array(9).fill({ innerTen: false }),
      { sightsMoved: true },
      { estimated: true, position: { x: 1160, y: 0 } },
    ],
  });

  const longer = await afterAll((logbook) => logbook.reopen(id), adding(8.8), finish);
  expect([longer.shots.length, longer.finishedAt]).toEqual([12, longer.shots[11].at]);

  const startedAt = longer.startedAt - 86_400_000;
  const replot = { list: "shots", index: 0, remove: 1, insert: [shotInput([0, 30])] };
  const edited = await afterAll(
    (logbook) => logbook.moveCountStart(id, { list: "shots", index: 1 }),
    (logbook) => logbook.change(id, replot),
    (logbook) => logbook.edit(id, { type: "match", decimal: false, feeling: 2, startedAt }),
  );
  expect(edited).toMatchObject({ type: "match", feeling: 2, startedAt });
  expect(edited.finishedAt).toBe(longer.finishedAt! - 86_400_000);
  expect(edited.sighters.map((shot) => shot.tenths)).toEqual([100, 100, 70]);
  expect(edited.shots.map((shot) => shot.tenths)).toEqual([70, ...Array(7).fill(100), 90, 80]);
});
