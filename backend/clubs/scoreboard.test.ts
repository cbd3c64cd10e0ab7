import { startClub } from "../../testing/drivers/accessTable";
import { storeSession } from "../../testing/builders/storeSession";

const MATCH = { type: "match", shots: 60 } as const;

const standings = async (user, decimal: boolean) =>
  (await user.api.listClubStandings({ query: { discipline: "rifle", decimal } })).items.map(
    ({ rank, name, total }) => `${rank} ${name} ${total}`,
  );

test("each current member's best full match of 90 days counts, and equal totals share a rank", async () => {
  const { backend, athlete, coach, admin, leaver, outsider } = await startClub();
  for (const fields of [
    { score: 9 },
    { score: 10.1, daysAgo: 89 },
    { score: 10.9, daysAgo: 91 },
    { score: 10.9, daysAgo: -365 },
    { score: 10.9, shots: 59 },
    { score: 10.9, type: "training" },
    { score: 10.9, discipline: "pistol" },
    { score: 10, decimal: false },
  ] as const)
    await storeSession(backend, athlete, { ...MATCH, ...fields });
  await storeSession(backend, coach, { ...MATCH, score: 10.1 });
  for (const user of [admin, leaver, outsider]) await storeSession(backend, user, MATCH);

  expect(await standings(athlete, true)).toEqual([
    "1 Athlete 6060",
    "1 Coach 6060",
    "3 Admin 6000",
  ]);
  expect(await standings(athlete, false)).toEqual(["1 Athlete 6000"]);
});

test("inner tens break a tie in whole rings", async () => {
  const { backend, athlete, coach } = await startClub();
  for (const user of [athlete, coach])
    await storeSession(backend, user, { ...MATCH, decimal: false });
  await backend.db
    .updateTable("sessions")
    .set({ innerTens: 30 })
    .where("userId", "=", coach.id)
    .execute();
  expect(await standings(athlete, false)).toEqual(["1 Coach 6000", "2 Athlete 6000"]);
});
