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

const tilted = (text: string, x: number, y: number, height: number, degrees: number): Word => {
  const [cos, sin] = [Math.cos, Math.sin].map((part) => part((degrees * Math.PI) / 180));
  const width = text.length * height * 0.6;
  return { text, x: x * cos - y * sin - width / 2, y: x * sin + y * cos, width, height };
};

/** What a faultless reader gives for these rows, in a photo tilted by `degrees`. */
export const panelWords = (rows: PanelRow[], degrees = 0): Word[] =>
  rows.flatMap(([head, arrow, figure], row) =>
    [head + arrow, figure].flatMap((text, column) => {
      const half = text.length * 6;
      return text === ""
        ? []
        : tilted(text, column === 0 ? half : 300 - half, row * 32, 20, degrees);
    }),
  );

/** The ring numbers 1 to 8 on the four arms of a target, 400 wide, whose centre is at `x`. */
export const ringWords = (x: number, degrees = 0): Word[] =>
  [1, 2, 3, 4, 5, 6, 7, 8].flatMap((ring) =>
    [1, -1].flatMap((side) => {
      const out = side * (10 - ring) * 22;
      return [
        tilted(String(ring), x + out, 190, 16, degrees),
        tilted(String(ring), x, 190 + out, 16, degrees),
      ];
    }),
  );
