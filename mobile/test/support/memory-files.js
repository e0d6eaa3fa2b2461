/** By path, the content of each file. */
export const files = new Map();

// As much of expo-file-system as the app uses. Like the real one, it cannot delete what is not there.

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("/");
  }
  get paths() {
    return [...files.keys()].filter((path) => `${path}/`.startsWith(`${this.uri}/`));
  }
  get exists() {
    return this.paths.length > 0;
  }
  delete() {
    if (!this.exists) throw new Error(`There is no ${this.uri}`);
    this.paths.forEach((path) => files.delete(path));
  }
}

export class File extends Entry {
  get size() {
    return files.get(this.uri).length;
  }
  create() {}
  write(content) {
    files.set(this.uri, content);
  }
  async move(target) {
    files.set(target.uri, files.get(this.uri));
    this.delete();
  }
}

export class Directory extends Entry {
  create() {}
  list() {
    if (!this.exists) throw new Error(`There is no ${this.uri}`);
    return this.paths.map((path) => new File(path));
  }
}

export const Paths = { cache: "cache", document: "documents" };
