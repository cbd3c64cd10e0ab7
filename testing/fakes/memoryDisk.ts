export const memoryDisk = (entries: Record<string, string> = {}) => {
  const values = new Map(Object.entries(entries));
  const lengthWith = (key: string, value: string) =>
    [...new Map(values).set(key, value).values()].join("").length;
  const disk = {
    values,
    /** Makes every write fail. */
    full: false,
    /** Makes a write fail that would take the values past this many characters. */
    quota: Infinity,
    get: (key: string) => values.get(key),
    set: (key: string, value: string) => {
      if (disk.full || (disk.quota < Infinity && lengthWith(key, value) > disk.quota))
        throw new Error("The disk is full");
      values.set(key, value);
    },
    remove: (key: string) => void values.delete(key),
    keys: () => [...values.keys()],
  };
  return disk;
};
