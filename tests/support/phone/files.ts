// Stands in for the native file system: a map from path to text.

export const phoneFiles = new Map();

class Entry {
  constructor(...parts) {
    this.uri = parts.join("/");
  }
  get #paths() {
    return [...phoneFiles.keys()].filter((path) =>
      `${path}/`.startsWith(`${this.uri}/`)
    );
  }
  get exists() {
    return this.#paths.length > 0;
  }
  delete() {
    if (!this.exists) throw new Error(`No such path: ${this.uri}`);
    this.#paths.forEach((path) => phoneFiles.delete(path));
  }
}

class File extends Entry {
  create({ overwrite } = {}) {
    if (this.exists && !overwrite)
      throw new Error(`Already exists: ${this.uri}`);
    this.write("");
  }
  write(text) {
    phoneFiles.set(this.uri, text);
  }
  get size() {
    return Buffer.byteLength(phoneFiles.get(this.uri));
  }
  async bytes() {
    return new Uint8Array(Buffer.from(phoneFiles.get(this.uri)));
  }
}

export const fileSystemModule = {
  File,
  Directory: Entry,
  Paths: { cache: "cache", document: "documents" },
};
