/** Numbers from 0 up to 1, the same for each seed. */
export const seededRandom = (seed: number) => {
  let state = Math.imul(seed + 1, 0x9e3779b1);
  return () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
};
