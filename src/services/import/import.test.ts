import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import fc from "fast-check";
import {
  buildHistory,
  buildSession,
  withDirections,
} from "../../../testing/builders/sessionBuilders";
import { goSolo, signInAt, startRunning } from "../../../testing/drivers/accountSteps";
import { startBackend } from "../../../testing/drivers/testBackend";
import { createPhone } from "../../../testing/drivers/testPhone";
import { sessionFault } from "../../rules/shots/sessionFault";
import { sessionSchema } from "../../validation/records/session";
import { openBringing } from "../bringing/bringing";
import { exportShots } from "../export/exportShots";
import { readFromLog } from "../store/readFromLog";
import { previewImport } from "./previewImport";
import { readSessions } from "./readSessions";

const quiet = () => {};
const NOW = new Date(2027, 5, 1, 9).getTime();
const OLD_EXPORT = readFileSync(`${__dirname}/export-0.2.0.sample.csv`, "utf8");

const read = (text, region: string | null = null) =>
  readSessions(text, { hand: "left", region, now: NOW }, quiet);
const sessionsOf = async (text, region?) => (await read(text, region)).sessions;
const table = (...rows) => ["Date;Discipline;Score", ...rows].join("\n");
const tenths = (shots) => shots.map((shot) => shot.tenths);

const preview = (workspace, text) =>
  previewImport(workspace, new Blob([text]), { hand: "right", region: "US" }, quiet);
const importInto = async (workspace, text) => (await preview(workspace, text)).add(quiet);
const textOf = async (workspace, comma = false) => (await exportShots(workspace, comma)).text;
const withoutIds = (value) =>
  JSON.parse(JSON.stringify(value, (key, each) => (/^id$|Id$/.test(key) ? undefined : each)));
const logOf = ({ sessions }) =>
  withoutIds(
    [...sessions.all()]
      .sort((a, b) => a.startedAt - b.startedAt)
      .map((session) => [session, readFromLog(session, sessions.list())]),
  );

describe("an export", () => {
  const millimetres = fc.integer({ min: -3000, max: 3000 }).map((hundredths) => hundredths / 100);
  const shot = fc.oneof(fc.integer({ min: 10, max: 109 }), fc.tuple(millimetres, millimetres));
  const anySession = fc
    .record({
      shots: fc.array(shot, { minLength: 1, maxLength: 40, size: "max" }),
      sighters: fc.array(shot, { maxLength: 3 }),
      placed: fc.boolean(),
      discipline: fc.constantFrom("rifle", "pistol"),
      type: fc.constantFrom("training", "match"),
      hand: fc.constantFrom("left", "right"),
      decimal: fc.boolean(),
      plannedShots: fc.constantFrom(40, 45, 60),
      feeling: fc.constantFrom(null, 1, 5),
      note: fc.string({ unit: fc.constantFrom(..."a1,;\"'\n\r\t =é射", "🎯") }),
      // Through the hour that comes twice when the clocks go back.
      startedAt: fc.noBias(fc.nat(4 * 3_600_000)).map((ms) => Date.UTC(2026, 9, 24, 23) + ms),
    })
    .map(({ shots, sighters, placed, ...fields }) => {
      const scored = (specs) =>
        specs.map((spec) =>
          typeof spec !== "number" ? spec : fields.decimal ? spec / 10 : Math.floor(spec / 10),
        );
      const session = buildSession(scored(shots), fields);
      return {
        ...(placed ? withDirections(session) : session),
        sighters: buildSession(scored(sighters), fields).shots.map((each, index) => ({
          ...each,
          id: 100 + index,
          sightsMoved: true as const,
        })),
      };
    });

  test("gives the same sessions and reads after a wipe, and nothing more the second time", async () => {
    const backend = await startBackend();
    await fc.assert(
      fc.asyncProperty(fc.array(anySession, { minLength: 1 }), fc.boolean(), async (all, comma) => {
        const phone = createPhone(backend);
        const before = await goSolo(phone.launch());
        all.forEach(before.sessions.save);
        const [log, text] = [logOf(before), await textOf(before, comma)];
        phone.disks.clear();
        const after = await goSolo(phone.launch());
        await importInto(after, text);
        await importInto(after, text);
        await importInto(after, await textOf(after));
        expect(logOf(after)).toEqual(log);
      }),
      { numRuns: 25 },
    );
  });

  test("of 0.2.0 comes back, with its running session finished", async () => {
    const [match, whole, running] = await sessionsOf(OLD_EXPORT);
    expect(tenths(match.shots)).toEqual([104, 97, 68, 109, 100, 101, 99, 102, 103, 99, 0]);
    expect(match).toMatchObject({
      type: "match",
      hand: "left",
      startedAt: Date.UTC(2026, 10, 2, 17, 0, 7),
      note: '=Rückenwind; "gut",\nzweite Zeile',
      sighters: [{ tenths: 92 }, { position: { x: 200, y: 100 }, sightsMoved: true }],
    });
    expect(match.shots[5].estimated).toBe(true);
    expect(whole).toMatchObject({ decimal: false, note: "10.4" });
    expect(whole.shots.map((each) => each.innerTen)).toEqual([true, false, false, false]);
    expect([sessionFault(running as any), running.shots.length]).toEqual([undefined, 4]);
  });

  test("that is long, and that a German spreadsheet has sorted and saved again, is the same", async () => {
    const workspace = await goSolo(createPhone(await startBackend()).launch());
    for (const each of buildHistory(20, workspace.userId))
      workspace.sessions.save({ ...each, note: '"a"\n'.repeat(900) });
    const text = await textOf(workspace, true);
    const [head, ...rows] = text
      .replace(/(\d{4})-(\d\d)-(\d\d) (\d\d:\d\d):\d\d/g, "$3.$2.$1 $4")
      .replace(/"([-\d,]+)"/g, "$1")
      .replaceAll("true", "WAHR")
      .replaceAll("false", "FALSCH")
      .split("\r\n");
    const again = (await sessionsOf([head, ...rows.reverse()].join("\r\n"))).reverse();
    expect(again).toEqual(await sessionsOf(text));
    expect(again.flatMap(({ shots }) => shots)).toHaveLength(1200);
  });

  test("leaves an edited or running session alone, and brings a deleted one back for good, under any account", async () => {
    const backend = await startBackend();
    const signIn = async () => {
      const { email, api } = await backend.addUser();
      const workspace = (await createPhone(backend).signIn(email)).workspace()!;
      const totals = async () => {
        await workspace.sync.run();
        return (await api.listSessions({ query: {} })).items.map((each) => each.totalTenths).sort();
      };
      return { workspace, totals };
    };
    const { workspace, totals } = await signIn();
    const { sessions, userId } = workspace;
    const [kept, deleted] = [[9.5], [8]].map((shots) => buildSession(shots, { userId }));
    [kept, deleted].forEach(sessions.save);
    startRunning(workspace, 7);
    const text = await textOf(workspace);
    sessions.save(buildSession([9.6], { id: kept.id, userId }));
    for (const id of [() => deleted.id, () => sessions.all().at(-1)!.id]) {
      sessions.delete(id());
      expect(await totals()).toEqual([96]);
      const offer = await preview(workspace, text);
      expect(offer).toMatchObject({ fresh: { sessions: 1, shots: 1 }, here: { sessions: 2 } });
      await offer.add(quiet);
      await offer.add(quiet);
      expect(await totals()).toEqual([80, 96]);
    }

    const other = await signIn();
    await importInto(other.workspace, text);
    expect(await other.totals()).toEqual([70, 80, 95]);
  });

  test("imported before signing in, is brought into the account only where it has changed", async () => {
    const backend = await startBackend();
    const { email, id: userId } = await backend.addUser();
    const old = (await createPhone(backend).signIn(email)).workspace()!;
    buildHistory(2, userId).forEach(old.sessions.save);
    await old.sync.run();

    const services = createPhone(backend).launch();
    const solo = await goSolo(services);
    await importInto(solo, await textOf(old));
    solo.sessions.save({ ...solo.sessions.all()[0], note: "Since" });
    const { sync, sessions } = await signInAt(services, backend, email);
    await sync.run();
    const bringing = openBringing(services, services.workspace()!);
    expect(bringing.offer()?.sessions).toBe(1);
    await bringing.bring();
    expect(sessions.all().map(({ note }) => note)).toEqual(["", "", "Since"]);
  });
});

describe("a shooter's own table", () => {
  test.each([
    "Winter training;;\nDate;Discipline;Score\n04.01.2027;Rifle;10,4\n04.01.2027;rifle;9,9\n;;\n",
    'score, DATE, discipline\r\n"10,4", 2027-01-04, 10m Air Rifle\n9.90, 4 Jan 2027, AR60\r\n',
    "sep=\t\rDatum\tDisziplin\tRinge\rMo, 4. Januar 27\tLG\t10,4*\r46391\tLuftgewehr\t9,9\rSumme\t\t20,3",
    "日付,種目,得点\n２０２７年１月４日,エアライフル,１０．４\n2027/1/4,ライフル,9.9E+00",
  ])("%j is one session of 20.3", async (text) => {
    expect(await sessionsOf(text, "US")).toMatchObject([
      {
        discipline: "rifle",
        decimal: true,
        startedAt: new Date(2027, 0, 4, 12).getTime(),
        origin: (await sessionsOf(table("4.1.27;rifle;10.4", "4.1.27;rifle;9.9")))[0].origin,
        shots: [{ tenths: 104, innerTen: true }, { tenths: 99 }],
      },
    ]);
  });

  test.each([
    ["04/01/2027", "US", "Apr 01 2027"],
    ["04/01/2027", "GB", "Jan 04 2027"],
    ["04/01/2027 13/01/2027", "US", "Jan 04 2027"],
    ["04/01/2027 1/13/2027", "GB", "Apr 01 2027"],
    ["04/04/2027", null, "Apr 04 2027"],
    ["27-01-04", "SE", "Jan 04 2027"],
  ])("the dates %s in region %s start on %s", async (dates, region, day) => {
    const text = table(...dates.split(" ").map((date) => `${date};Rifle;9`));
    expect(new Date((await sessionsOf(text, region))[0].startedAt).toDateString()).toContain(day);
  });

  test("a long day is split in order, each discipline by itself, into sessions that the server takes", async () => {
    const rings = Array.from({ length: 130 }, (_, index) => index % 11);
    const rows = rings.map((ring) => `1.6.2027;Pistol;${ring}`);
    const { sessions, splitDays } = await read(table(...rows, "1.6.2027;Rifle;X"));
    expect([sessions.map(({ shots }) => shots.length), splitDays]).toEqual([[60, 60, 10, 1], 1]);
    expect(sessions.flatMap(({ shots }) => tenths(shots))).toEqual(
      [...rings, 10].map((ring) => ring * 10),
    );
    expect(sessions.map(({ startedAt }) => startedAt - NOW)).toEqual([0, 1, 2, 3]);
    expect(sessions[3]).toMatchObject({ decimal: false, shots: [{ innerTen: true }] });
    expect(sessions.filter(sessionFault as any)).toEqual([]);
  });

  test("may name its sessions, their type, sighters and notes", async () => {
    const text = `Date;Discipline;Score;Session;Type;Sighter;Note
      4.1.27 6:30 pm;Rifle;8;a;Match;yes;Cold
      4.1.27;Rifle;9;a;Match;;Cold
      4.1.27;Rifle;10;b;Match;;`;
    expect(await sessionsOf(text)).toMatchObject([
      { startedAt: +new Date(2027, 0, 4, 18, 30), note: "Cold", sighters: [{ tenths: 80 }] },
      { type: "match", shots: [{ tenths: 100 }] },
    ]);
  });
});

test.each([
  ["score", 4, table("4.1.27;Rifle;9", "", "4.1.27;Rifle;11")],
  ["score", 2, table("4.1.27;Rifle;10,45")],
  ["score", 2, table("4.1.27;Rifle;-9")],
  ["score", 2, table("4.1.27;Rifle;")],
  ["twoWayDate", 2, table("04/01/2027;Rifle;9")],
  ["date", 3, table("13/01/2027;Rifle;9", "01/13/2027;Rifle;9")],
  ["date", 2, table("30.02.2027;Rifle;9")],
  ["date", 2, table("02.06.2027;Rifle;9")],
  ["discipline", 2, table("4.1.27;50 m rifle;9")],
  ["unreadable", 2, table("4.1.27;Gev\ufffdr;9")],
  ["cells", 2, table('4.1.27;"Rifle;9', "4.1.27;Rifle;9")],
  ["cells", 2, "Date,Discipline,Score,Note\n4.1.27,Rifle,10,4,"],
  ["position", 5, OLD_EXPORT.replace(",9.7,", ",9.8,")],
  ["value", 5, OLD_EXPORT.replace("false,2,2026", "false,1,2026")],
  ["columns", undefined, "Date;Score\n4.1.27;9"],
  ["columns", undefined, "Date;Discipline;Score;Score\n4.1.27;Rifle;9;8"],
  ["empty", undefined, table(";;")],
])("a file is refused for its %s, at row %s", (fault, row, text) =>
  expect(read(text)).rejects.toMatchObject({ fault, place: row ? { row } : {} }),
);

test("a damaged file is refused with a cause, or gives sessions that the server takes", () =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(OLD_EXPORT.length),
      fc.nat(4),
      fc.string({ unit: fc.constantFrom(...'019,;."\n-:x'), maxLength: 3 }),
      async (at, length, put) => {
        const text = OLD_EXPORT.slice(0, at) + put + OLD_EXPORT.slice(at + length);
        const found = await sessionsOf(text).catch((error) => (error.fault ? [] : error));
        const ids = { id: randomUUID(), userId: randomUUID() };
        expect(
          found.filter((each) => sessionFault(sessionSchema.parse({ ...each, ...ids }))),
        ).toEqual([]);
      },
    ),
  ));

test("a file is not read while it is too large, or while the history has not all arrived", async () => {
  const workspace: any = { sync: { state: () => ({ incomplete: true }), run: quiet } };
  const text = jest.fn();
  const offer = (size) => previewImport(workspace, { size, text }, {} as any, quiet);
  await expect(offer(100_000_001)).rejects.toThrow("tooLarge");
  await expect(offer(100_000_000)).rejects.toThrow("incomplete");
  expect(text).not.toHaveBeenCalled();
});
