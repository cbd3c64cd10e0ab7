import fc from "fast-check";
import { LIMITS } from "../../src/validation/basics";
import { calls } from "../../src/validation/contract";
import { startTour, tourUpTo } from "../../testing/drivers/tour";

const UNUSED_ID = "00000000-0000-4000-8000-000000000000";
const TEXTS = [
  "",
  " ",
  "\0",
  "a\0b",
  "\ud800",
  "__proto__",
  "'\"%_\\<",
  "x".repeat(5000),
  UNUSED_ID,
];
const NUMBERS = [0, -1, 0.05, 200, 2 ** 31, 2 ** 50, 2 ** 53, 1e308];
const DAYS = ["0000-01-01", "0099-01-01", "1969-12-31", "2030-02-30", "2030-03-31", "9999-12-31"];
const OTHERS = [undefined, null, true, [], {}, [[]], Array(3000).fill(0)];
const TRIES = { perField: 15, perCall: 200 };

/** Values of the field's own kind get past the first check, so they come up most. */
const alike = (value) => {
  if (typeof value === "number") return NUMBERS;
  if (/^\d+$/.test(value)) return NUMBERS.map(String);
  if (/^\d{4}-\d\d-\d\d/.test(value)) return DAYS.map((day) => day + value.slice(10));
  if (/^\d\d:\d\d$/.test(value)) return ["00:00", "02:30", "23:59", "24:00", "99:99"];
  if (/^[0-9a-f-]{36}$/.test(value)) return [UNUSED_ID, value.toUpperCase(), `${value}\0`];
  return TEXTS;
};

const fieldsOf = (value, path = []) =>
  Object.entries(value !== null && typeof value === "object" ? value : {}).flatMap(
    ([key, inner]) => [[[...path, key], inner], ...fieldsOf(inner, [...path, key])],
  );

const withValue = (whole, [key, ...rest], value) =>
  Object.assign(Array.isArray(whole) ? [...whole] : { ...whole }, {
    [key]: rest.length > 0 ? withValue(whole[key], rest, value) : value,
  });

/** A URL holds only text, and only what can be encoded. */
const asUrlText = (value) =>
  Buffer.from(typeof value === "object" ? JSON.stringify(value) : String(value)).toString();

/** Copies of a good request, each with one field spoilt. */
const spoil = (input) => {
  const changes = fieldsOf(input)
    .filter(([path]) => path[0] === "body" || path.length > 1)
    .map(([path, good]) =>
      fc
        .oneof(
          { weight: 3, arbitrary: fc.constantFrom(...alike(good)) },
          { weight: 1, arbitrary: fc.constantFrom(...TEXTS, ...NUMBERS, ...OTHERS) },
          { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
        )
        .map((bad) => withValue(input, path, path[0] === "body" ? bad : asUrlText(bad))),
    );
  if (changes.length === 0) return [];
  return fc.sample(fc.oneof(...changes), Math.min(changes.length * TRIES.perField, TRIES.perCall));
};

/** A spoilt request may be taken and change the club, so each call gets a tour of its own. */
const stopAt = async (wanted) => {
  const { stop, backend } = await tourUpTo((_, place) => place === wanted);
  return { ...stop, close: backend.close };
};

test("bad or oversized input never gives a 500, and its refusal says why", async () => {
  const { stops } = await startTour();
  const faults = [];
  for (const [place, { name }] of stops.entries()) {
    const { params, query, body } = calls[name];
    if (!params && !query && !body) continue;
    const stop = await stopAt(place);
    const good = await stop.input();
    const oversized = body ? [{ ...good, body: "x".repeat(300_000) }] : [];
    for (const input of [...spoil(good), ...oversized]) {
      const reply = await stop.send(input);
      const { code, message } = reply.json();
      const explained = code && message && !/^refusals\.|\{\{/.test(message);
      if (reply.statusCode >= 500 || (reply.statusCode >= 400 && !explained)) {
        faults.push(`${name} ${JSON.stringify(input).slice(0, 400)} gave ${reply.body}`);
      }
    }
    await stop.close();
  }
  expect(faults).toEqual([]);
}, 300_000);

test("every text field refuses a text that fills the request, having checked only its length", async () => {
  const { stops } = await startTour();
  const normalize = jest.spyOn(String.prototype, "normalize");
  const answers = [];
  for (const stop of stops) {
    const { name } = stop;
    const good = await stop.input();
    for (const [path, value] of fieldsOf(good)) {
      const isText = path[0] === "body" && typeof value === "string";
      // What a caller has `seen` is only compared.
      if (!isText || path[1] === "seen" || !(path[1] in calls[name].body.shape)) continue;
      for (const filler of ["@", " ", "1"]) {
        const { statusCode } = await stop.send(withValue(good, path, filler.repeat(250_000)));
        answers.push([name, path.join("/"), statusCode]);
      }
    }
    await stop.send(good);
  }
  expect(answers).toContainEqual(["requestCode", "body/email", 400]);
  expect(answers.filter(([, , status]) => status !== 400)).toEqual([]);
  expect(normalize.mock.contexts.filter((text) => text.length > LIMITS.textLength)).toEqual([]);
}, 300_000);
