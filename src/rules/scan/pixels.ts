import { mean, sum } from "../../utils/numbers";

/** A photo as red, green, blue and alpha bytes, row by row. */
export type Pixels = { width: number; height: number; data: ArrayLike<number> };

const MOST_DEGREES = 15;
const EDGE_CONTRAST = 30;

const lightAt = ({ width, data }: Pixels, x: number, y: number): number =>
  data[(y * width + x) * 4 + 1] ?? 0;

/** Whether the middle of the photo, where the panel is, shows light print on a dark ground. */
export const isDark = (pixels: Pixels): boolean => {
  const [left, top] = [pixels.width >> 2, pixels.height >> 2];
  const lights: number[] = [];
  for (let y = top; y < 3 * top; y += 4)
    for (let x = left; x < 3 * left; x += 4) lights.push(lightAt(pixels, x, y));
  return mean(lights) < 128;
};

/** The clockwise angle, in radians, along which the photo's edges gather into the sharpest rows. */
export const tiltOf = (pixels: Pixels): number => {
  const edges: [x: number, y: number][] = [];
  for (let y = 0; y < pixels.height; y += 1)
    for (let x = 3; x < pixels.width; x += 2)
      if (Math.abs(lightAt(pixels, x, y) - lightAt(pixels, x - 3, y)) > EDGE_CONTRAST)
        edges.push([x, y]);

  let best = { angle: 0, sharpness: 0 };
  for (let degrees = -MOST_DEGREES; degrees <= MOST_DEGREES; degrees += 0.25) {
    const angle = (degrees * Math.PI) / 180;
    const slope = Math.tan(angle);
    const rows = new Array<number>(pixels.height + 2 * pixels.width).fill(0);
    for (const [x, y] of edges) {
      const row = Math.round(y - x * slope) + pixels.width;
      rows[row] = (rows[row] ?? 0) + 1;
    }
    const sharpness = sum(rows.map((count) => count ** 2));
    if (sharpness > best.sharpness) best = { angle, sharpness };
  }
  return best.angle;
};
