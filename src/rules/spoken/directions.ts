import { bearingOf, bearingOfHour } from "../shots/bearing";
import type { Token } from "./tokens";

type Found = { bearing: number; length: number };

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
  return { bearing: Math.round(bearingOf({ x: across, y: up })), length: both ? 2 + skip : 1 };
};

const directionAt = (tokens: Token[]): Found | undefined => hourAt(tokens) ?? sideAt(tokens);

/** Makes one token of each direction. It goes before any score is read, so an hour is never a shot. */
export const withDirections = (tokens: Token[]): Token[] => {
  const folded: Token[] = [];
  const rest = [...tokens];
  for (let head = rest[0]; head; head = rest[0]) {
    const linked = head.link && directionAt(rest.slice(1, 5));
    const found = linked ? { ...linked, length: linked.length + 1 } : directionAt(rest.slice(0, 4));
    folded.push(found ? { bearing: found.bearing, gap: "pause" } : head);
    rest.splice(0, found?.length ?? 1);
  }
  return folded;
};
