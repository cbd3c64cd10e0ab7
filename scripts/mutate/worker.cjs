// Runs bundled test files on Jest's own parts, without its sandbox, so that packages load only once.
const { readFileSync } = require("node:fs");
const { compileFunction } = require("node:vm");
const { ModernFakeTimers } = require("@jest/fake-timers");
const { expect } = require("expect");
const fc = require("fast-check");
const circus = require("jest-circus");
const { ModuleMocker } = require("jest-mock");
const { testTimeout } = require("../../jest.config");

// A survivor costs the time of every test that reaches it, so the longest are left out or cut short.
const LONG_SIMULATIONS = /^(1,000 hurried matches|under any schedule|whatever the logbook takes)/;
const PROPERTY_RUNS = 20;
const assertBriefly = (property, options) =>
  fc.assert(property, { ...options, numRuns: PROPERTY_RUNS, endOnFailure: true });
require.cache[require.resolve("fast-check")].exports = { ...fc, assert: assertBriefly };

const now = performance.now.bind(performance);
const startTimer = setTimeout;
const timersLeft = [];
globalThis.setTimeout = Object.assign((...values) => {
  timersLeft.push(startTimer(...values));
  return timersLeft.at(-1);
}, startTimer);

const mocks = new ModuleMocker(globalThis);
const timers = new ModernFakeTimers({ global: globalThis, config: { fakeTimers: {} } });
const jestMethod = (_, name) => (mocks[name] ? mocks[name].bind(mocks) : timers[name].bind(timers));
Object.assign(globalThis, circus.default, { expect, jest: new Proxy({}, { get: jestMethod }) });

process.on("uncaughtException", (error) => circus.getState().unhandledErrors.push(error));
process.on("disconnect", () => process.exit());

const compiled = {};
const testsOf = (block) => (block.type === "test" ? [block] : block.children.flatMap(testsOf));

/** Runs all of a file's tests, or those numbered in `only` up to the first failure. */
const runFile = async ({ bundle, only, mutant }) => {
  const outsideTests = new Set();
  let reached = outsideTests;
  const isMutant = (id) => id === mutant;
  const reachMutant = (id, harmless, value) => {
    if (!only && Boolean(value) !== harmless) reached.add(id);
    return value;
  };

  const ran = [];
  let began;
  circus.resetState();
  const state = Object.assign(circus.getState(), { testTimeout });
  circus.beforeEach(() => {
    [reached, began] = [new Set(), now()];
  });
  compiled[bundle] ??= compileFunction(readFileSync(bundle, "utf8"), [
    "require",
    "isMutant",
    "reachMutant",
  ]);
  compiled[bundle](require, isMutant, reachMutant);

  const tests = testsOf(state.rootDescribeBlock);
  const skip = (which) => tests.filter(which).forEach((test) => (test.mode = "skip"));
  circus.afterEach(() => {
    const test = state.currentlyRunningTest;
    const [index, failed] = [tests.indexOf(test), test.errors.length > 0];
    ran.push({ bundle, index, failed, ms: now() - began, reached, outsideTests });
    reached = outsideTests;
    if (failed && only) skip(() => true);
  });
  skip(({ name }, index) => (only ? !only.includes(index) : LONG_SIMULATIONS.test(name)));

  const { testResults, unhandledErrors } = await circus.run();
  const [failure] = [...testResults.flatMap(({ errors }) => errors), ...unhandledErrors];
  return { ran, failure };
};

process.on("message", async (job) => {
  const result = await runFile(job).catch((error) => ({ ran: [], failure: error.stack }));
  timers.useRealTimers();
  mocks.restoreAllMocks();
  timersLeft.splice(0).forEach(clearTimeout);
  process.send(result);
});
