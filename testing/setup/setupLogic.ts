import { format } from "node:util";
import fc from "fast-check";
import "./english";

fc.configureGlobal({ seed: 109 });

let errors: string[] = [];

beforeEach(() => {
  errors = [];
  jest.spyOn(console, "error").mockImplementation((...parts) => void errors.push(format(...parts)));
});

afterEach(() => {
  if (errors.length > 0) throw new Error(`console.error was called:\n${errors.join("\n")}`);
});
