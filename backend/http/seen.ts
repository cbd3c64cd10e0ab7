import type { Seen } from "../../src/validation/contract/seen";
import { Refusal } from "./refusal";

const fieldsOf = <Fields extends object>(record: Fields): (keyof Fields)[] =>
  (Object.keys(record) as (keyof Fields)[]).filter((field) => record[field] !== undefined);

/** Whether the record agrees with one of these versions, in every field that the version has. */
export const isAmong = <Fields extends object>(held: Fields, versions: Seen<Fields>): boolean =>
  versions.some(
    (version) => version && fieldsOf(version).every((field) => version[field] === held[field]),
  );

/** For a call that removes something, which it may only if its caller has seen that. */
export const requireSeen = <Fields extends object>(held: Fields, seen?: Seen<Fields>): void => {
  if (seen && !isAmong(held, seen)) throw new Refusal("changedMeanwhile");
};

/**
 * What to store for a save. A field that the caller left as they saw it keeps the value held, and
 * one that they changed is refused if someone else has changed it too. Without `seen`, the caller's
 * values all count. Read `held` and store the result under one lock.
 */
export const mergeSave = <Body extends { seen?: Seen<object> }>(
  held: Partial<Record<keyof Body, unknown>> | undefined,
  { seen, ...sent }: Body,
): Omit<Body, "seen"> => {
  if (!seen) return sent;
  if (!held) {
    if (!seen.includes(null)) throw new Refusal("notFound");
    return sent;
  }
  const merged = fieldsOf(sent).map((field) => {
    const known: unknown[] = (seen as Seen<Body>).map((version) => version?.[field]);
    if (known.every((value) => value === sent[field])) return [field, held[field]];
    if (![sent[field], ...known].includes(held[field])) throw new Refusal("changedMeanwhile");
    return [field, sent[field]];
  });
  return Object.fromEntries(merged);
};
