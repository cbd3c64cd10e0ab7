/** All that the app needs from key-value storage. Every call is synchronous. */
export type Disk = {
  get(key: string): string | undefined;
  /** Returns once the value is stored, and throws where it could not be. */
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
  /** Reports what another browser tab writes. */
  onOutsideChange?(listener: (key: string) => void): void;
};

/** Storage for secrets. */
export type Vault = {
  get(key: string): Promise<string | null>;
  set(key: string, secret: string): Promise<void>;
  remove(key: string): Promise<void>;
};
