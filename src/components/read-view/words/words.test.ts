import fc from "fast-check";
import { at, PISTOL, times } from "../../../../testing/builders/readBuilders";
import {
  buildSession,
  scatter,
  seededRandom,
  type ShotSpec,
  withDirections,
} from "../../../../testing/builders/sessionBuilders";
import { i18n } from "../../../i18n";
import { formatFor } from "../../../i18n/format";
import { makeRead } from "../../../rules/read/makeRead";
import { sessionReadSchema } from "../../../validation/records/sessionRead";
import { wordAcross, wordStanding } from "./wordComparison";
import { wordFacts } from "./wordFacts";
import { wordFlag } from "./wordFlag";

const reader = { t: i18n.t, format: formatFor("en") };

const wordsOf = (session, earlier = []) => {
  const read = makeRead(session, earlier);
  return {
    read,
    held: wordFacts(reader, session, read, "held"),
    slipped: wordFacts(reader, session, read, "slipped"),
    flags: read.flags.map((flag) => wordFlag(reader, session, read, flag)),
    compared: read.comparison
      ? [
          wordStanding(reader, read.comparison, earlier.length),
          ...wordAcross(reader, session, read),
        ]
      : [],
  };
};

/** Sessions of every level, some with a fault, each with three earlier ones. */
const recipes = fc.record({
  seed: fc.nat(),
  discipline: fc.constantFrom("rifle" as const, "pistol" as const),
  decimal: fc.boolean(),
  count: fc.oneof(fc.constantFrom(10, 20, 40, 60), fc.integer({ min: 1, max: 60 })),
  width: fc.constantFrom(0.02, 0.8, 1.3, 2, 4, 8),
  entry: fc.constantFrom("plot", "keys", "directions", "paper"),
  fault: fc.constantFrom("none", "offset", "stretch", "strays", "fade", "rise", "sights", "move"),
});

const logOf = ({ seed, count, width, entry, fault, ...fields }) => {
  const random = seededRandom(seed);
  const sigma = width * (fields.discipline === "pistol" ? 3.2 : 1);
  const shoot = () => scatter(random, count, sigma) as [number, number][];
  const specs = shoot().map(([x, y], index): ShotSpec => {
    const late = index >= count / 2;
    if (fault === "offset" || (fault === "sights" && !late)) return [x - sigma, y + sigma];
    if (fault === "move" && late) return [x, y + 2 * sigma];
    if (fault === "stretch") return seed % 2 ? [x, 2 * y] : [2 * x, y];
    if (fault === "strays" && random() < 0.1) return at(7.5, 5 * sigma);
    return fault === (late ? "fade" : "rise") ? [2 * x, 2 * y] : [x, y];
  });
  let session = buildSession(specs, fields);
  if (entry === "directions") session = withDirections(session);
  if (entry === "keys") session.shots = session.shots.map((shot) => ({ ...shot, position: null }));
  const series = (shot) => Math.floor(session.shots.indexOf(shot) / 10);
  if (entry === "paper")
    session.shots = session.shots
      .toSorted((a, b) => series(a) - series(b) || b.tenths - a.tenths)
      .map((shot) => ({ ...shot, at: 0 }));
  if (fault === "sights") session.shots[Math.floor(count / 2)].sightsMoved = true;
  return { session, entry, earlier: [1, 2, 3].map(() => buildSession(shoot(), fields)) };
};

const always = (check) =>
  fc.assert(
    fc.property(recipes, (recipe) => check(logOf(recipe))),
    { seed: 14, numRuns: 1000 },
  );

const add = (values) => values.reduce((total, value) => total + value, 0);
const avg = (values) => add(values) / values.length;
const numbersIn = (text) => text.match(/\d+(\.\d+)?/g).map(Number);
const hourOf = ({ x, y }) => (Math.round((Math.atan2(x, y) * 6) / Math.PI) + 12) % 12 || 12;
const tensOf = (scores) =>
  Array.from({ length: Math.floor(scores.length / 10) }, (_, n) =>
    add(scores.slice(n * 10, n * 10 + 10)),
  );

/** For each kind of sentence, its figures in order, worked out from the shots as a shooter would. */
const figuresOf = (session, earlier) => {
  const scores = session.shots.map((shot) => shot.tenths / 10);
  const where = (values, holds) => values.flatMap((value, n) => (holds(value) ? [n + 1] : []));
  const listed = (numbers) =>
    numbers.length > 11 ? [...numbers.slice(0, 10), numbers.length - 10] : numbers;
  const series = tensOf(session.shots.map((shot) => shot.tenths)).map((total) => total / 10);
  const [best, worst, top] = [Math.max(...series), Math.min(...series), Math.max(...scores)];
  const ranked = (total) => [
    ...where(series, (other) => other === total),
    total,
    Math.abs(total - avg(series.filter((other) => other !== total))),
  ];
  const priced = (some, others) => some.length * avg(others) - add(some);
  const split = (score) => [scores.filter((s) => s <= score), scores.filter((s) => s > score)];
  const end = (some, others) => [some.length, avg(some), avg(others), priced(some, others)];
  const halves = ([from, to, , , , half]) => [
    series.length - half + 1,
    series.length,
    add(series.slice(from - 1, to)),
    add(series.slice(0, half)),
    1,
    Math.floor(series.length / 2),
  ];
  const others = earlier.map(({ shots }) => shots.map((shot) => shot.tenths / 10));
  const usual = avg(others.map(add));
  const lowest = (some, count) => add(some.toSorted((a, b) => a - b).slice(0, count));
  const fewest = (count) => [lowest(scores, count), avg(others.map((some) => lowest(some, count)))];
  const extreme = (pick) => [
    series.indexOf(pick(...series)) + 1,
    pick(...series),
    avg(others.map((some) => pick(...tensOf(some)))),
  ];
  const inSector = (lowestCount, from, to) =>
    session.shots.filter(
      ({ tenths, position }) =>
        position &&
        tenths / 10 <= scores.toSorted((a, b) => a - b)[lowestCount - 1] &&
        (hourOf(position) - from + 12) % 12 <= (to - from + 12) % 12,
    ).length;
  const gainOf = (shots, shift) => {
    const total = (move) =>
      add(
        buildSession(
          shots.map(({ position }) => move(position)),
          { discipline: session.discipline, decimal: session.decimal },
        ).shots.map((shot) => shot.tenths / 10),
      );
    return (
      total(({ x, y }) => [(x - shift.x) / 100, (y - shift.y) / 100]) -
      total(({ x, y }) => [x / 100, y / 100])
    );
  };
  const isRough = session.shots.some(({ estimated }) => estimated);
  const gap = Math.abs(add(scores) - usual);
  const grouped = (text) => {
    const mark = session.shots.findIndex(({ sightsMoved }) => sightsMoved) + 1;
    const before = text.startsWith("Shots");
    const some = before ? session.shots.slice(0, mark) : session.shots.slice(mark);
    const hits = some.filter(({ position, tenths }) => position && tenths > 0);
    const [x, y] = ["x", "y"].map((axis) =>
      Math.round(avg(hits.map(({ position }) => position[axis]))),
    );
    const lead = before ? [1, mark] : mark ? [mark] : [];
    return { lead, hits, x, y };
  };

  return [
    [/^Every shot scored/, () => [avg(scores)]],
    [/^No shot was below/, () => [Math.min(...scores)]],
    [
      /^Shots? .* the best/,
      () => [...listed(where(scores, (s) => s === top)), top, top - avg(scores)],
    ],
    [/^Series .* the best/, () => ranked(best)],
    [/the better of the two/, () => ranked(best).slice(0, 2)],
    [/Series .* the weake(r|st)/, () => ranked(worst)],
    [/^Every full series/, () => [avg(series)]],
    [/^No two series/, () => [best - worst]],
    [/^A clear rise/, halves],
    [/^A clear fade/, halves],
    [
      /all tens/,
      () => {
        const marks = scores.map((score) => (score >= 10 ? "X" : " ")).join("");
        const { length } = marks.split(" ").toSorted().at(-1);
        const from = marks.indexOf("X".repeat(length));
        return [from + 1, from + length, length];
      },
    ],
    [
      /^Each of the weakest/,
      (_, __, read) => [
        Math.min(
          ...read.slipped.find(({ code }) => code === "weakShots").shots.map((n) => scores[n]),
        ),
      ],
    ],
    [
      /^Shot \d+ \(.*cost/,
      ([, score]) => [...where(scores, (s) => s <= score), score, priced(...split(score))],
    ],
    [
      /or less\) cost/,
      ([, score]) => {
        const [weak, rest] = split(score);
        return [
          weak.length,
          Math.max(...weak),
          priced(weak, rest),
          ...listed(where(scores, (s) => s <= score)),
        ];
      },
    ],
    [
      /(nines|eights) cost/,
      (_, text) => {
        const ring = text.includes("nines") ? 9 : 8;
        const numbers = where(scores, (s) => Math.floor(s) === ring);
        return [numbers.length, priced(...split(ring + 0.95)), ...listed(numbers)];
      },
    ],
    [/^\d+ of the .* went/, ([, of, ...hours]) => [inSector(of, ...hours), of, ...hours]],
    [/all went/, ([of, ...hours]) => [inSector(of, ...hours), ...hours]],
    [/The first \d/, ([count]) => end(scores.slice(0, count), scores.slice(count))],
    [/The last \d/, ([count]) => end(scores.slice(-count), scores.slice(0, -count))],
    [
      /was centred/,
      (stated, text) => {
        const { lead, x, y } = grouped(text);
        const least = Math.max(1, Math.ceil(Math.hypot(x, y) / 10)) / 10;
        return [...lead, isRough ? Math.max(least, stated.at(-1)) : least];
      },
    ],
    [
      /sat off centre/,
      (stated, text) => {
        const { lead, hits, x, y } = grouped(text);
        const ways = [
          Math.abs(x) >= 5 && (x < 0 ? "left" : "right"),
          Math.abs(y) >= 5 && (y < 0 ? "low" : "high"),
        ];
        expect(text.match(/left|right|low|high/g)).toEqual(ways.filter(Boolean));
        const lengths = [x, y]
          .map((length) => Math.abs(length) / 100)
          .filter((length) => length >= 0.05);
        return [...lead, ...lengths, isRough ? stated.at(-1) : gainOf(hits, { x, y })];
      },
    ],
    [/^Level with/, () => [others.length, usual]],
    [/(above|below) the average of \d+ comp/, () => [gap, others.length, usual]],
    [
      /^Better than all/,
      () => [others.filter((some) => add(some) < add(scores)).length, gap, usual],
    ],
    [/Mostly one shot/, () => [gap, ...fewest(1)]],
    [/Mostly a few/, ([, count]) => [gap, count, ...fewest(count)]],
    [/Mostly one series.*weakest/, () => [gap, ...extreme(Math.min)]],
    [/Mostly one series.*best/, () => [gap, ...extreme(Math.max)]],
    [/spread over many/, () => [gap, gap / scores.length]],
  ];
};

test("every figure that a read states can be worked out from the shots", () => {
  /** These give an estimate, or no figure from the shots. */
  const unchecked =
    /clearly (taller|wider)|Mostly the off-centre|group moved|like this|^Nothing|too few/;
  const met = new Set();
  always(({ session, earlier }) => {
    const { read, held, slipped, compared } = wordsOf(session, earlier);
    const kinds = figuresOf(session, earlier);
    for (const text of [...held, ...slipped, ...compared].filter((one) => !unchecked.test(one))) {
      const [pattern, figures] = kinds.find(([kind]) => kind.test(text)) ?? [text];
      met.add(String(pattern));
      const stated = text.match(/\d+(\.\d+)?/g);
      const truth = figures(numbersIn(text), text, read);
      const wrong = stated.filter((figure, place) => {
        const unit = 10 ** -(figure.split(".")[1]?.length ?? 3);
        return !(Math.abs(Number(figure) - truth[place]) <= unit / 2 + 1e-9);
      });
      expect([text, wrong, stated.length]).toEqual([text, [], truth.length]);
    }
  });
  const kinds = figuresOf(buildSession([9]), []).map(([pattern]) => String(pattern));
  expect(kinds.filter((kind) => !met.has(kind))).toEqual([]);
});

test("no read contradicts its flags, repeats itself or says more than the log can tell", () =>
  always(({ session, entry, earlier }) => {
    const { read, held, slipped, flags, compared } = wordsOf(session, earlier);
    const all = [...held, ...slipped, ...compared, ...flags.map(({ reason }) => reason)];
    const broken = Object.entries({
      schema: !sessionReadSchema.safeParse(read).success,
      nothingSlipped: flags.some(({ warns }) => warns) && /^Nothing slipped/.test(slipped[0]),
      lowPraised: read.flags.includes("below7") && /No shot was below|Every shot/.test(held.join()),
      calmButBlamed: read.snatchCause !== "trigger" && /rushed|smooth/.test(all.join()),
      sectorTwice:
        ["trigger", "chance"].includes(read.snatchCause) &&
        /went low left/.test(slipped.join()) &&
        /landed low left/.test(all.join()),
      startTwice: slipped.filter((text) => /slow start/.test(text)).length > 1,
      bothWays:
        /centred to/.test(held.join()) && slipped.some((text) => /^The group sat/.test(text)),
      direction: entry === "keys" && /o'clock|\smm|landed|taller|wider than/.test(all.join()),
      shape: entry === "directions" && /taller|wider than/.test(all.join()),
      order: entry === "paper" && /in a row|The (first|last) \d|followed by/.test(all.join()),
      addressed: /\byou/i.test(all.join()),
      unfilled: /{{|NaN|undefined|Infinity|read\./.test(all.join()),
    }).filter(([, is]) => is);
    expect([all, broken]).toEqual([all, []]);
    expect(makeRead({ ...session, sighters: earlier[0].shots }, earlier)).toEqual(read);
  }));

test("two series are one comparison, said once", () => {
  const { held, slipped } = wordsOf(
    buildSession([...times(5, 9, 10), 9, ...times(3, 9, 10, 9)], PISTOL),
  );
  expect(held).toContain("Series 1 was the better of the two: 95.");
  expect(slipped).toContain("Series 2 was the weaker: 93, which is 2 below the other.");
});

test("a long list of shots is folded, and the whole of it is at hand", () => {
  const [flag] = wordsOf(buildSession(times(14, 5), PISTOL)).flags;
  expect(flag.shots).toMatch(/10\s\(5\) and 4 more$/);
  expect(flag.allShots).toMatch(/13\s\(5\) and 14\s\(5\)$/);
});
