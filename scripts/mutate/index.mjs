// Plants small faults in an area's source, one at a time, and lists those that no test catches.
import { createHash } from "node:crypto";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { parseArgs } from "node:util";
import { AREAS } from "./areas.mjs";
import { bundleTests } from "./bundle.mjs";
import { findMutants } from "./mutants.mjs";
import { stopWorker, surveyTests, tryMutant } from "./trial.mjs";

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    sample: { type: "string", default: "Infinity" },
    seed: { type: "string", default: "1" },
    missed: { type: "boolean" },
  },
});
const [name] = positionals;
if (!Object.hasOwn(AREAS, name) || !(Number(values.sample) >= 1)) {
  console.error("Usage: npm run mutate -- AREA [--sample COUNT] [--seed SEED] [--missed]");
  console.error(`AREA is one of: ${Object.keys(AREAS).join(", ")}`);
  process.exit(2);
}
const area = AREAS[name];
const folder = `dist/mutate/${name}`;
const missedFile = `${folder}/missed.json`;

const files = ["src", "backend"].flatMap((top) =>
  readdirSync(top, { recursive: true }).map((file) => `${top}/${file}`),
);
const all = files
  .filter((file) => area.sources.test(file) && /(?<!\.test)\.ts$/.test(file))
  .flatMap((file) => findMutants(file, readFileSync(file, "utf8"), area.guardsOnly));

const missedBefore = values.missed && JSON.parse(readFileSync(missedFile, "utf8"));
const lotOf = ({ key }) => createHash("sha1").update(`${values.seed}|${key}`).digest();
const mutants = all
  .map((mutant, id) => ({ ...mutant, id, lot: lotOf(mutant) }))
  .filter(({ key }) => !missedBefore || missedBefore.includes(key))
  .sort((a, b) => a.lot.compare(b.lot))
  .slice(0, Number(values.sample))
  .sort((a, b) => a.id - b.id);

const testFiles = files.filter((file) => area.tests.test(file) && file.endsWith(".test.ts"));
const tests = await surveyTests(await bundleTests(testFiles, mutants, folder));
console.log(`Trying ${mutants.length} of ${all.length} mutants on ${tests.length} tests.`);

const brief = (code) => code.replace(/\s+/g, " ").replace(/^(.{50}).{4,}(.{70})$/, "$1 … $2");
const counts = { caught: 0, hung: 0, survived: 0, unreached: 0 };
const missed = [];
for (const mutant of mutants) {
  const { key, file, line, from, to } = mutant;
  const outcome = await tryMutant(mutant, tests);
  counts[outcome] += 1;
  if (outcome !== "caught")
    console.log(`${outcome} ${file}:${line}  ${brief(from)} → ${brief(to)}`);
  if (outcome === "survived" || outcome === "unreached") missed.push(key);
}
stopWorker();
writeFileSync(missedFile, JSON.stringify(missed));
console.log(`${name}: ${mutants.length - missed.length} of ${mutants.length} caught`, counts);
