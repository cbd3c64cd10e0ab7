import { useState } from "react";

/** The item of a fetched list that a sheet is open on: as it is now, and only while it is listed. */
export const useChosen = <Item extends { id: string }>(
  items: readonly Item[] | undefined,
): [Item | undefined, (item: Item | undefined) => void] => {
  const [id, setId] = useState<string>();
  return [items?.find((item) => item.id === id), (item) => setId(item?.id)];
};
