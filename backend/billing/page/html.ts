/** Text that is already HTML. Only `html` makes it. */
export type Markup = { readonly source: string };

/** A `false` or `undefined` leaves its place empty. */
type Part = Markup | Markup[] | string | false | undefined;

const sourceOf = (part: Part): string => {
  if (!part) return "";
  if (typeof part === "string")
    return part.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
  return Array.isArray(part) ? part.map(sourceOf).join("") : part.source;
};

/** A template in which every inserted string is escaped. */
export const html = (pieces: TemplateStringsArray, ...parts: Part[]): Markup => ({
  source: String.raw({ raw: pieces }, ...parts.map(sourceOf)),
});
