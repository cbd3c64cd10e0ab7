import type { Word } from "../../src/rules/scan/lines";
import { sum } from "../../src/utils/numbers";

/** A row of a panel: number or label, arrow, and figure. */
export type PanelRow = [head: string, arrow: string, figure: string];

const ARROWS = "←↖↑↗→↘↓↙";

/** The rows that a panel shows for these scores, in tenths, with a subtotal after every tenth shot. */
export const panelRows = (
  scores: number[],
  { decimal = true, label = "Subtotal", total = sum(scores) } = {},
): PanelRow[] => {
  const figure = (tenths: number) => (tenths / 10).toFixed(decimal ? 1 : 0);
  const rows = scores.flatMap((tenths, index): PanelRow[] => {
    const shot: PanelRow = [String(index + 1), ARROWS[(tenths + index * 3) % 8], figure(tenths)];
    if (index % 10 < 9) return [shot];
    return [shot, [label, "", figure(sum(scores.slice(index - 9, index + 1)))]];
  });
  return [...rows, ["Total", "", figure(total)]];
};

/** What a faultless reader gives for these rows, in a photo tilted by `degrees`. */
export const panelWords = (rows: PanelRow[], degrees = 0): Word[] => {
  const [cos, sin] = [Math.cos, Math.sin].map((part) => part((degrees * Math.PI) / 180));
  return rows.flatMap(([head, arrow, figure], row) =>
    [head + arrow, figure].flatMap((text, column) => {
      const width = text.length * 12;
      const [x, y] = [column === 0 ? width / 2 : 300 - width / 2, row * 32];
      const box = { x: x * cos - y * sin - width / 2, y: x * sin + y * cos, width, height: 20 };
      return text === "" ? [] : { text, ...box };
    }),
  );
};
