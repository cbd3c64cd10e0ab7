import Sqlite from "better-sqlite3";
import { keepStatements } from "./keepStatements";

test("a query is prepared once while it is in use, and a pragma every time", () => {
  const { prepare, close } = keepStatements(new Sqlite(":memory:"));
  const [steady, rare] = [prepare("select 'steady'"), prepare("select 'rare'")];
  for (let other = 0; other < 200; other++) {
    prepare(`select ${other}`);
    expect(prepare("select 'steady'")).toBe(steady);
  }
  expect(prepare("select 'rare'")).not.toBe(rare);
  expect(prepare("pragma foreign_keys")).not.toBe(prepare("pragma foreign_keys"));
  close();
});

test("a kept query follows a change of its table", () => {
  const { prepare, close } = keepStatements(new Sqlite(":memory:"));
  prepare("create table t as select 1 as a").run([]);
  expect(prepare("select * from t").all([])).toEqual([{ a: 1 }]);
  prepare("alter table t add column b default 2").run([]);
  expect(prepare("select * from t").all([])).toEqual([{ a: 1, b: 2 }]);
  close();
});
