/** The paths of the phone's files. */
export const files = new Set<string>();

beforeEach(() => files.clear());

export const Paths = { cache: "file:///cache", document: "file:///document" };

export class Directory {
  uri: string;
  constructor(...parts: string[]) {
    this.uri = `${parts.join("/")}/`;
  }
  get exists() {
    return [...files].some((file) => file.startsWith(this.uri));
  }
  list() {
    const inside = [...files].filter((file) => file.startsWith(this.uri));
    return inside.map((file) => ({ name: file.slice(this.uri.length) }));
  }
  delete() {
    if (!this.exists) throw new Error("No such folder");
    for (const file of files) if (file.startsWith(this.uri)) files.delete(file);
  }
}

export const File = {};
