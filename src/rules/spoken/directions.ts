import type { Language } from "../../validation/basics";
import { bearingOf, bearingOfHour } from "../shots/bearing";
import { DIRECTION_WORDS } from "./directionWords";
import type { Token } from "./tokens";

type Found = { bearing: number; length: number; everyday?: true };

/** "Two o'clock", "ore due", "на два часа" or "2:30". */
const hourAt = (tokens: Token[]): Found | undefined => {
  const lead = tokens[0]?.beforeHour ? 1 : 0;
  const [number, after, again] = tokens.slice(lead);
  if (number?.hour === undefined || !(lead || after?.afterHour)) return undefined;
  const trail = after?.afterHour ? (again?.afterHour ? 2 : 1) : 0;
  return {
    bearing: bearingOfHour(number.hour) + (after?.halfPast ? 15 : 0),
    length: lead + 1 + trail,
  };
};

/** "Low", "left", or both in either order. */
const sideAt = (tokens: Token[]): Found | undefined => {
  const [first] = tokens;
  if (!first?.up && !first?.across) return undefined;
  const skip = tokens[1]?.link ? 1 : 0;
  const second = tokens[1 + skip];
  const both = first.up ? second?.across : second?.up;
  const { up = 0, across = 0 } = both ? { ...first, ...second } : first;
  const bearing = Math.round(bearingOf({ x: across, y: up }));
  return both ? { bearing, length: 2 + skip } : { bearing, length: 1, everyday: first.everyday };
};

const directionAt = (tokens: Token[]): Found | undefined => hourAt(tokens) ?? sideAt(tokens);

/** Puts a direction that was said first after its score. A bare number there would be the hour's minutes. */
const scoreFirst = (tokens: Token[]): Token[] => {
  const [first, ...rest] = tokens.filter(({ link }) => !link);
  const scored = rest.length <= 4 && rest.some(({ unit, point }) => unit ?? point);
  return first?.bearing !== undefined && scored ? [...rest, first] : tokens;
};

/** Makes one token of each direction. It goes before any score is read, so an hour is never a shot. */
export const withDirections = (tokens: Token[], language: Language): Token[] => {
  const folded: Token[] = [];
  const rest = [...tokens];
  for (let head = rest[0]; head; head = rest[0]) {
    const linked = head.link && directionAt(rest.slice(1, 5));
    const found = linked ? { ...linked, length: linked.length + 1 } : directionAt(rest.slice(0, 4));
    folded.push(found ? { bearing: found.bearing, everyday: found.everyday, gap: "pause" } : head);
    rest.splice(0, found?.length ?? 1);
  }
  return DIRECTION_WORDS[language].mayComeFirst ? scoreFirst(folded) : folded;
};
