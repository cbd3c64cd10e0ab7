/** Rising numbers, with each run written as a span: "3, 11-20". */
export const spansOf = (items: readonly { number: number }[]): string =>
  items
    .map(({ number }, index) => {
      if (items[index - 1]?.number !== number - 1) return `${index > 0 ? ", " : ""}${number}`;
      return items[index + 1]?.number === number + 1 ? "" : `-${number}`;
    })
    .join("");
