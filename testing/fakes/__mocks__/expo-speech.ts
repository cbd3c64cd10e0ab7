/** It never calls back by itself, like a browser that has no voices. */
export const speak = jest.fn();
export const stop = jest.fn(async () => {});
