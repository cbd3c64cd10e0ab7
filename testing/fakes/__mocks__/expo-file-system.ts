/** The paths of the phone's files. */
export const files = new Set<string>();

beforeEach(() => files.clear());

export const Paths = { cache: "file:///cache" };

export class Directory {
  uri: string;
  constructor(...parts: string[]) {
    this.uri = `${parts.join("/")}/`;
  }
  get exists() {
    return [...files].some((file) => file.startsWith(this.uri));
  }
  delete() {
    if (!this.exists) throw new Error("No such folder");
    for (const file of files) if (file.startsWith(this.uri)) files.delete(file);
  }
}
