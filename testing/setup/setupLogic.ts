import { format } from "node:util";
import fc from "fast-check";
import "./english";

fc.configureGlobal({ seed: 109 });

/** A list measures itself on a timer of its own, at a moment that no test can wrap. */
const LIST_TIMER = "An update to VirtualizedList inside a test was not wrapped in act";

let errors: string[] = [];

beforeEach(() => {
  errors = [];
  jest.spyOn(console, "error").mockImplementation((...parts) => void errors.push(format(...parts)));
});

afterEach(() => {
  const faults = errors.filter((error) => !error.startsWith(LIST_TIMER));
  if (faults.length > 0) throw new Error(`console.error was called:\n${faults.join("\n")}`);
});
