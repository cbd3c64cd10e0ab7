import common from "./common.json";
import entry from "./entry.json";
import read from "./read.json";
import voice from "./voice.json";
import sync from "./sync.json";
import progress from "./progress.json";
import tools from "./tools.json";
import clubs from "./clubs.json";
import range from "./range.json";

export const en = {
  ...common,
  ...entry,
  ...read,
  ...voice,
  ...sync,
  ...progress,
  ...tools,
  ...clubs,
  ...range,
  refusals: {
    ...common.refusals,
    ...entry.refusals,
    ...read.refusals,
    ...voice.refusals,
    ...sync.refusals,
    ...progress.refusals,
    ...tools.refusals,
    ...clubs.refusals,
    ...range.refusals,
  },
  invalid: {
    ...common.invalid,
    ...entry.invalid,
    ...read.invalid,
    ...voice.invalid,
    ...sync.invalid,
    ...progress.invalid,
    ...tools.invalid,
    ...clubs.invalid,
    ...range.invalid,
  },
};
