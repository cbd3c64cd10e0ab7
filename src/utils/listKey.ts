export type Listed = { id: string } | { userId: string };

/** What tells an item of a server's list from the others. */
export const listKey = (item: Listed): string => ("id" in item ? item.id : item.userId);
