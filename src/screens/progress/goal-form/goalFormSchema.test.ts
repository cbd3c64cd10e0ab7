import fc from "fast-check";
import { goalFormSchema } from "./goalFormSchema";

const parse = (typed) =>
  goalFormSchema.safeParse({
    metric: "total",
    discipline: "rifle",
    decimal: true,
    shotCount: "60",
    target: "600",
    from: "2026-03-10",
    deadline: "2026-03-10",
    ...typed,
  });

test.each(["620,5", "620.5", " 620, 5 ", "６２０．５", "620,50"])("%j is 620.5", (target) => {
  expect(parse({ target }).data).toMatchObject({ targetTenths: 6205, shotCount: 60 });
});

test("every reachable total is read exactly, with either decimal mark", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 6540 }), fc.constantFrom(",", "."), (tenths, mark) => {
      const target = `${Math.floor(tenths / 10)}${mark}${tenths % 10}`;
      return parse({ target }).data?.targetTenths === tenths;
    }),
  );
});

test("only a total has a shot count, and no shot below 7 is a target", () => {
  expect(parse({ metric: "below7Count", target: "0", shotCount: "" }).data).toMatchObject({
    targetTenths: 0,
    shotCount: null,
  });
  expect(parse({ metric: "below7Count", target: "2" }).data?.targetTenths).toBe(20);
});

test.each([
  [{ target: "" }, "target", "required"],
  [{ target: "lots" }, "target", "number"],
  [{ target: "0" }, "target", "goalAboveZero"],
  [{ target: "620,55" }, "target", "tooManyDecimals"],
  [{ target: "654.1" }, "target", "goalOutOfReach"],
  [{ target: "601", decimal: false }, "target", "goalOutOfReach"],
  [{ target: "109.1", metric: "avgSeries" }, "target", "goalOutOfReach"],
  [{ target: "1.5", metric: "below7Count" }, "target", "wholeNumber"],
  [{ target: "60", metric: "below7Count" }, "target", "goalBelow7"],
  [{ shotCount: "61" }, "shotCount", "goalShots"],
  [{ deadline: "2026-03-09" }, "deadline", "goalDeadline"],
  [{ deadline: "" }, "deadline", "date"],
])("%j is refused beside its field", (typed, field, message) => {
  expect(parse(typed).error?.issues).toMatchObject([{ path: [field], message }]);
});
