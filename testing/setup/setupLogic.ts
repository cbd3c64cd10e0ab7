import { format } from "node:util";
import fc from "fast-check";
import "./english";

fc.configureGlobal({ seed: 109 });

/** A list and the tab view update on timers of their own, at moments that no test can be sure to wrap. */
const OWN_TIMER = /^An update to (VirtualizedList|BottomTabView) inside a test was not wrapped/;

let errors: string[] = [];

beforeEach(() => {
  errors = [];
  jest.spyOn(console, "error").mockImplementation((...parts) => void errors.push(format(...parts)));
});

afterEach(() => {
  const faults = errors.filter((error) => !OWN_TIMER.test(error));
  if (faults.length > 0) throw new Error(`console.error was called:\n${faults.join("\n")}`);
});
