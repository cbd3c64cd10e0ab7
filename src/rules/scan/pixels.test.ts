import { isDark, tiltOf } from "./pixels";

/** Dashed lines of print, turned clockwise. */
const photo = (degrees: number, ground: number) => {
  const [width, height] = [200, 200];
  const data = new Uint8Array(width * height * 4).map((_, index) => {
    const [x, y] = [(index >> 2) % width, Math.floor(index / 4 / width)];
    const down = y + 200 - x * Math.tan((degrees * Math.PI) / 180);
    return down % 30 < 8 && x % 10 < 4 ? 255 - ground : ground;
  });
  return { width, height, data };
};

test.each([-9, 0, 4.5])("a tilt of %d degrees is found", (degrees) => {
  expect((tiltOf(photo(degrees, 230)) * 180) / Math.PI).toBeCloseTo(degrees, 0);
});

test("a dark ground is told from a light one", () => {
  expect([20, 230].map((ground) => isDark(photo(0, ground)))).toEqual([true, false]);
});
