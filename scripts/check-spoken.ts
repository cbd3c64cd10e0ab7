import { checkRows } from "./checkRows";
import { hearAlone, readSpokenRow } from "./voice/spokenRows";

checkRows(["lang", "mode", "text", "expected"], (row) => {
  const { text = "" } = row;
  const spoken = readSpokenRow(row);
  if (typeof spoken === "string") return spoken;
  const { done, asked } = hearAlone(spoken);
  if (done === spoken.expected) return undefined;
  return `"${text}" gave ${asked ? `the question ${asked}?` : done}, expected ${spoken.expected}`;
});
