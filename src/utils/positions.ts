type Position = { x: number; y: number };

/** Rounds halves away from the centre, so that both sides of the face score alike. */
const roundOutwards = (value: number): number =>
  Math.sign(value) * Math.round(Math.abs(value)) || 0;

export const roundPosition = ({ x, y }: Position): Position => ({
  x: roundOutwards(x),
  y: roundOutwards(y),
});

// toFixed drops the binary error of the product: 1.005 * 100 is 100.49999999999999.
export const positionFromMillimetres = (x: number, y: number): Position =>
  roundPosition({ x: Number((x * 100).toFixed(6)), y: Number((y * 100).toFixed(6)) });
