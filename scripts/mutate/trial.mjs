import { fork } from "node:child_process";
import { dirname } from "node:path";

const HUNG = "The tests hung or crashed.";
let worker;

/** Runs a job in the worker. One that takes far longer than `usualMs` has met an endless loop. */
const run = (job, usualMs) =>
  new Promise((resolve) => {
    worker ??= fork(new URL("worker.cjs", import.meta.url), {
      serialization: "advanced",
      stdio: ["ignore", "ignore", "ignore", "ipc"],
    });
    const limit = setTimeout(() => worker.kill("SIGKILL"), 15_000 + 5 * usualMs);
    const settle = (result) => {
      clearTimeout(limit);
      resolve(result);
    };
    worker.removeAllListeners("exit").once("message", settle);
    worker.once("exit", () => {
      worker = undefined;
      settle({ ran: [], failure: HUNG });
    });
    worker.send(job);
  });

export const stopWorker = () => worker?.disconnect();

/** Runs every test with no mutant on, to learn its time and the mutants that it reaches. */
export const surveyTests = async (bundles) => {
  const tests = [];
  for (const bundle of bundles) {
    const { ran, failure } = await run({ bundle }, 60_000);
    // A test that counts its random cases fails here, where there are fewer.
    if (failure) console.warn(`Left out what fails with no mutant in ${bundle}:\n${failure}`);
    tests.push(...ran.filter(({ failed }) => !failed));
  }
  return tests;
};

/** The tests that reach a mutant, in batches of one file and like speed: its neighbours first, then the quickest. */
const batchesFor = ({ id, file }, tests) => {
  const batches = {};
  for (const { bundle, index, ms, reached, outsideTests } of tests) {
    if (!reached.has(id) && !outsideTests.has(id)) continue;
    const batch = (batches[`${bundle} ${ms > 300}`] ??= { bundle, only: [], ms: 0 });
    batch.only.push(index);
    batch.ms += ms;
  }
  const isNear = ({ bundle }) => bundle.includes(dirname(file));
  return Object.values(batches).sort((a, b) => isNear(b) - isNear(a) || a.ms - b.ms);
};

const passAlone = new Set();

/** A test that needs the ones before it would fail for any mutant, and so prove nothing. */
const requirePassAlone = async ({ bundle, index, ms }) => {
  if (passAlone.has(bundle + index)) return;
  const { failure } = await run({ bundle, only: [index] }, Math.max(ms, 60_000));
  if (failure) throw new Error(`Test ${index + 1} of ${bundle} fails on its own.\n${failure}`);
  passAlone.add(bundle + index);
};

/** What became of a mutant: "caught", "hung", "survived" or "unreached". */
export const tryMutant = async (mutant, tests) => {
  const batches = batchesFor(mutant, tests);
  for (const { bundle, only, ms } of batches) {
    const { ran, failure } = await run({ bundle, only, mutant: mutant.id }, ms);
    if (!failure) continue;
    if (ran.length > 0) await requirePassAlone(ran.at(-1));
    return failure === HUNG ? "hung" : "caught";
  }
  return batches.length > 0 ? "survived" : "unreached";
};
