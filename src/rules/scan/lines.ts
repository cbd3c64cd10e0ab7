/** A recognised word and its box, in pixels from the photo's top left corner. */
export type Word = { text: string; x: number; y: number; width: number; height: number };

export type Line = {
  text: string;
  /** The height of its last figure, against that of the usual one. */
  scale: number;
};

export const middleOf = (values: number[]): number =>
  [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;

export const hasDigit = ({ text }: Word): boolean => /\d/.test(text);

/**
 * How far the columns lean, as x per y. A figure and the next one of its length below it share a
 * column however the panel aligns them, whereas a tilted row can be mistaken for its neighbour.
 */
const leanOf = (centred: Word[]): number => {
  const figures = centred.filter(hasDigit).sort((a, b) => a.y - b.y);
  return middleOf(
    figures.flatMap((upper) => {
      const lower = figures.find(
        ({ text, x, y }) =>
          text.length === upper.text.length &&
          y > upper.y + upper.height &&
          Math.abs(x - upper.x) < (y - upper.y) / 3,
      );
      return lower ? (lower.x - upper.x) / (lower.y - upper.y) : [];
    }),
  );
};

/** The words in their order, each placed by its centre, with the photo's tilt taken out. */
export const uprightOf = (words: readonly Word[]): Word[] => {
  const centred = words.map((word) => ({
    ...word,
    x: word.x + word.width / 2,
    y: word.y + word.height / 2,
  }));
  const lean = leanOf(centred);
  return centred.map((word) => ({ ...word, x: word.x - lean * word.y, y: word.y + lean * word.x }));
};

/** The words as lines from top to bottom, also where the photo is tilted. */
export const linesOf = (words: readonly Word[]): Line[] => {
  const upright = uprightOf(words).sort((a, b) => a.y - b.y);
  const usualHeight = middleOf(upright.filter(hasDigit).map((word) => word.height));

  const lines: Word[][] = [];
  for (const word of upright) {
    const line = lines.at(-1);
    if (line && word.y - middleOf(line.map(({ y }) => y)) < usualHeight * 0.7) line.push(word);
    else lines.push([word]);
  }
  return lines.map((line) => ({
    text: line
      .sort((a, b) => a.x - b.x)
      .map((word) => word.text)
      .join(" "),
    scale: (line.filter(hasDigit).at(-1)?.height ?? 0) / usualHeight,
  }));
};
