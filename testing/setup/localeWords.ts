import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

/** One language's words as its files hold them. The app's are a folder, with a file for each area. */
export const localeWords = (language: string, part: string): any => {
  const path = join(__dirname, "../../src/i18n/locales", language, part);
  const files =
    part === "app" ? readdirSync(path).map((name) => join(path, name)) : [`${path}.json`];
  return Object.assign({}, ...files.map((file) => JSON.parse(readFileSync(file, "utf8"))));
};
