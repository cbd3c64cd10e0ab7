/** All that the app needs from key-value storage. Reads and writes are synchronous. */
export type Disk = {
  get(key: string): string | undefined;
  /** Returns once `get` gives the value, and throws where it could not be stored. */
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
  /** Stores every value or none. A disk that writes behind does that for each task's writes anyway. */
  setAll?(values: ReadonlyMap<string, string>): void;
  /**
   * Makes every write so far outlast a power cut. Its time grows with the history, so keep it off a
   * shot's way. Where the disk is too full for it, the writes stay, and the next one tries again.
   */
  checkpoint?(): void;
  /** Overwrites the replaced and removed values that the disk's file still holds. */
  scrub?(): void;
  /** Reports what another browser tab writes, and a write that was taken back. */
  onOutsideChange?(listener: (key: string) => void): void;
  /**
   * On a disk that writes behind, as a browser's does, resolves once the writes just made are safe.
   * Where they fail they are taken back, and the caller hears of it in place of the user.
   */
  durable?(): Promise<void>;
};

/** Storage for secrets. */
export type Vault = {
  get(key: string): Promise<string | null>;
  set(key: string, secret: string): Promise<void>;
  remove(key: string): Promise<void>;
};

/** What has to happen around a disk that writes behind. */
export type WriteBehind = {
  /** No disk is opened before this has resolved. After a failure, it tries again. */
  load(): Promise<void>;
  /** Reports each write that was taken back while nobody waited for it. */
  onLostWrite(listener: (error: unknown) => void): () => void;
};
