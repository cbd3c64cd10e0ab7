/** The nearest integer to a quotient of integers, with halves away from zero. */
export const roundedQuotient = (dividend: number, divisor: number): number =>
  Math.sign(dividend) * Math.floor((2 * Math.abs(dividend) + divisor) / (2 * divisor)) || 0;

/**
 * A total in tenths, shared among `count` shots or series, as points to so many decimals. Every
 * average on show is rounded here, from integers: as a float, 600.3 / 60 lies just under 10.005.
 */
export const averageOf = (tenths: number, count: number, decimals: 1 | 2 = 2): number =>
  roundedQuotient(tenths * 10 ** (decimals - 1), count) / 10 ** decimals;
