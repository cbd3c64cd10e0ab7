import { hasDigit, middleOf, uprightOf, type Word } from "./lines";

type Column = { left: number; right: number; height: number };

const FEWEST_FIGURES = 3;
const MOST_COLUMNS = 8;

const leftOf = ({ x, width }: Word): number => x - width / 2;
const rightOf = ({ x, width }: Word): number => x + width / 2;

/** The fullest columns of figures. Each is what one upright line runs through. */
const columnsOf = (upright: Word[]): Column[] => {
  const columns: Column[] = [];
  let rest = upright.filter(hasDigit);
  while (columns.length < MOST_COLUMNS) {
    const fullest = rest
      .map(({ x }) => rest.filter((word) => leftOf(word) <= x && x <= rightOf(word)))
      .reduce((most, column) => (column.length > most.length ? column : most), []);
    if (fullest.length < FEWEST_FIGURES) break;
    columns.push({
      left: middleOf(fullest.map(leftOf)),
      right: middleOf(fullest.map(rightOf)),
      height: middleOf(fullest.map((word) => word.height)),
    });
    rest = rest.filter((word) => !fullest.includes(word));
  }
  return columns;
};

/** The words from each column of figures across to each later one, the narrowest strip first. */
export const stripsOf = (words: readonly Word[]): Word[][] => {
  const upright = uprightOf(words);
  const columns = columnsOf(upright);
  return columns
    .flatMap((from) => columns.filter((to) => to.left > from.right).map((to) => ({ from, to })))
    .sort((a, b) => a.to.right - a.from.left - (b.to.right - b.from.left))
    .map(({ from, to }) =>
      words.filter((_, index) => {
        const word = upright[index];
        // A sum's label and a sighter's letter stand further out than any figure of the list.
        const margin = to.height * (word && hasDigit(word) ? 0.5 : 2);
        return word && rightOf(word) > from.left - margin && leftOf(word) < to.right + margin;
      }),
    );
};
