import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

/** What axe-core rates as serious or critical. */
export const accessibilityFaults = async (page: Page) => {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, for whose sake axe would otherwise open a second page.
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
};

/** Text that is clipped, sticks out of its control or the screen, or breaks inside a word. */
export const cutOffText = (page: Page) =>
  page.evaluate(() => {
    const faults: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const text = node.textContent ?? "";
      const block = node.parentElement?.closest<HTMLElement>(
        "div, h1, h2, p, td, th, button, label",
      );
      if (
        !text.trim() ||
        !block?.checkVisibility() ||
        node.parentElement?.closest("svg, select, textarea, .sr-only")
      )
        continue;

      const linesOf = ({ 0: part, index }: RegExpExecArray) => {
        range.setStart(node, index);
        range.setEnd(node, index + part.length);
        return [...range.getClientRects()];
      };
      // A space at the end of a line hangs over the edge without being cut off.
      const inked = [...text.matchAll(/\S+/g)].flatMap(linesOf);
      const left = Math.min(...inked.map((line) => line.left));
      const right = Math.max(...inked.map((line) => line.right));
      const control = block
        .closest("button, [role=tab], [role=radio], [role=switch]")
        ?.getBoundingClientRect();
      const box = block.getBoundingClientRect();
      const clips = getComputedStyle(block).overflow !== "visible";
      const halfLine = parseFloat(getComputedStyle(block).lineHeight) / 2;
      if (left < -1 || right > innerWidth + 1) faults.push(`off the screen: ${text}`);
      else if (
        block.scrollWidth > block.clientWidth + 1 ||
        (clips && block.scrollHeight > block.clientHeight + halfLine)
      )
        faults.push(`clipped: ${text}`);
      else if (
        control &&
        (left < control.left - 1 || right > control.right + 1 || box.height > control.height + 1)
      )
        faults.push(`outside its control: ${text}`);

      for (const word of text.matchAll(/[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Devanagari}]{2,30}/gu)) {
        if (new Set(linesOf(word).map(({ top }) => Math.round(top))).size > 1)
          faults.push(`broken word: ${word[0]}`);
      }
    }
    return faults;
  });
