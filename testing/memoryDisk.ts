export const memoryDisk = (entries: Record<string, string> = {}) => {
  const values = new Map(Object.entries(entries));
  const disk = {
    values,
    /** Makes every write fail. */
    full: false,
    get: (key: string) => values.get(key),
    set: (key: string, value: string) => {
      if (disk.full) throw new Error("The disk is full");
      values.set(key, value);
    },
    remove: (key: string) => void values.delete(key),
    keys: () => [...values.keys()],
  };
  return disk;
};
