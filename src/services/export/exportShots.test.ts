import fc from "fast-check";
import Papa from "papaparse";
import { buildHistory, buildSession } from "../../../testing/builders/sessionBuilders";
import { startRunning } from "../../../testing/drivers/accountSteps";
import { startBackend } from "../../../testing/drivers/testBackend";
import { createPhone } from "../../../testing/drivers/testPhone";
import { exportShots } from "./exportShots";
import { shotsCsv } from "./shotsCsv";

const read = (text): any[] => Papa.parse(text, { header: true, skipEmptyLines: true }).data;
const rowsOf = (session) => read(shotsCsv(false).head + shotsCsv(false).rowsOf(session));
const noteIn = (note) => rowsOf(buildSession([9], { note }))[0].note;

test("each shot is a row, with its session, time, score, inner ten, position and source", () => {
  const startedAt = Date.UTC(2030, 0, 7, 18);
  const { shots: sighters } = buildSession([7.1], { startedAt });
  const session = buildSession([10.4, [-1.5, 2.07]], {
    startedAt,
    sighters,
    feeling: 4,
    note: "ö",
  });
  const rows = rowsOf(session);
  expect(rows).toMatchObject([
    { sighter: "true", shot: "1", score: "7.1", note: "ö" },
    { sighter: "false", shot: "1", score: "10.4", inner_ten: "true", x_mm: "", source: "keypad" },
    { shot: "2", score: "9.9", inner_ten: "false", x_mm: "-1.5", y_mm: "2.07", source: "plot" },
  ]);
  expect(rows[2]).toMatchObject({ session: session.id, discipline: "rifle", feeling: "4" });
  expect([rows[2].started, rows[2].time].map(Date.parse)).toEqual([startedAt, startedAt + 41_000]);
});

test("where 10,4 is written, cells are parted by semicolons, and the new columns follow the note", () => {
  const session = buildSession([...Array(10).fill(9), 10.4], {
    startedAt: Date.UTC(2030, 6, 7, 18),
  });
  expect(shotsCsv(true).rowsOf(session).split("\r\n")[10]).toBe(
    `${session.id};2030-07-07T20:00:00;rifle;training;decimal;finished;false;11;2030-07-07T20:06:52;"10,4";true;;;false;false;keypad;;;2;2030-07-07;right;11;2030-07-07T18:06:52.370Z;;`,
  );
});

test.each(["=1+1", "=SUM(A1)\nsecond line", " @x", "+3 clicks", "-2 left", "＝1", "1/2", "10.4"])(
  "the note %j stays text in a spreadsheet",
  (note) => expect(noteIn(note)).toBe(`'${note}`),
);

test("any other note comes back as it was written", () => {
  const unit = fc.constantFrom(..."a,;\"'\n\r\t =é射", "🎯");
  fc.assert(
    fc.property(fc.string({ unit }), (rest) => expect(noteIn(`x${rest}`)).toBe(`x${rest}`)),
    { seed: 1 },
  );
});

test("a free user's new phone exports the whole history, oldest first, and the running session, or says that it is incomplete", async () => {
  const backend = await startBackend();
  const user = await backend.addUser();
  const history = buildHistory(35, user.id);
  for (const record of [...history].reverse())
    await user.api.putSession({ params: { id: record.id }, body: { editedAt: 1, record } });
  const phone = createPhone(backend);
  const workspace = (await phone.signIn(user.email)).workspace()!;
  startRunning(workspace, 10.1);
  for (const record of history.slice(25))
    workspace.sessions.put(record, { mark: "synced", editedAt: 1 });
  phone.network.fault = "offline";
  expect(await exportShots(workspace, false)).toMatchObject({ sessions: 11, incomplete: true });
  phone.network.fault = undefined;

  const { text, sessions, incomplete } = await exportShots(workspace, false);
  const rows = read(text);
  expect([sessions, incomplete]).toEqual([36, false]);
  expect(rows.pop()).toMatchObject({ status: "active", score: "10.1" });
  expect(rows.map((row) => [row.session, Math.round(row.score * 10)])).toEqual(
    history.flatMap(({ id, shots }) => shots.map(({ tenths }) => [id, tenths])),
  );
});
