// A round group's density, added up round a circle, is a modified Bessel function of the first kind.
// Small arguments are looked up in a table, and large ones follow the asymptotic series.

const TABLE_END = 12;
const STEPS_PER_UNIT = 16;

/** The power series of I0 or I1. */
const bessel = (order: 0 | 1, z: number): number => {
  let [term, total] = [(z / 2) ** order, 0];
  for (let k = 1; term > 1e-9 * total; k++) {
    total += term;
    term *= (z * z) / (4 * k * (k + order));
  }
  return total;
};

type Curve = (z: number) => number;

/** The table is made when it is first needed, so that it costs start-up nothing. */
const tabled = (exact: Curve, asymptotic: Curve): Curve => {
  let table: number[] | undefined;
  return (z) => {
    if (z >= TABLE_END) return asymptotic(z);
    table ??= Array.from({ length: TABLE_END * STEPS_PER_UNIT + 1 }, (_, step) =>
      exact(step / STEPS_PER_UNIT),
    );
    const step = Math.floor(z * STEPS_PER_UNIT);
    const below = table[step] ?? 0;
    return below + ((table[step + 1] ?? 0) - below) * (z * STEPS_PER_UNIT - step);
  };
};

export const logI0 = tabled(
  (z) => Math.log(bessel(0, z)),
  (z) => z - Math.log(2 * Math.PI * z) / 2 + 1 / (8 * z),
);

/** I1 over I0: the mean cosine of an angle's error, where `z` is one over that error's variance. */
export const meanCosine = tabled(
  (z) => bessel(1, z) / bessel(0, z),
  (z) => 1 - 1 / (2 * z) - 1 / (8 * z * z),
);
