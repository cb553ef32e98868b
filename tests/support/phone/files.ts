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
    phoneFiles.set(this.uri, "");
  }
  // Asynchronous, as from SDK 58.
  async write(text) {
    await Promise.resolve();
    phoneFiles.set(this.uri, text);
  }
  get size() {
    return Buffer.byteLength(phoneFiles.get(this.uri));
  }
  async bytes() {
    return new Uint8Array(Buffer.from(phoneFiles.get(this.uri)));
  }
}

/** What the user will pick next; nothing means that they cancel. */
export const phonePicks = {};

class Directory extends Entry {
  static async pickDirectoryAsync(initialUri) {
    phonePicks.startedIn = initialUri;
    if (phonePicks.folder) return new Directory(phonePicks.folder);
    throw Object.assign(
      new Error("The file picker was cancelled by the user"),
      { code: "ERR_PICKER_CANCELLED" }
    );
  }
  createFile(name) {
    return new File(this.uri, name);
  }
}

export const pickerModule = {
  /** Like the real one, it copies the whole file unless it is told not to. */
  async getDocumentAsync({ copyToCacheDirectory = true }) {
    const { file } = phonePicks;
    if (!file) return { canceled: true, assets: null };
    const uri = copyToCacheDirectory ? "cache/DocumentPicker/copy.bin" : file;
    phoneFiles.set(uri, phoneFiles.get(file));
    return { assets: [{ uri, size: new File(uri).size }] };
  },
};

export const fileSystemModule = {
  File,
  Directory,
  Paths: { cache: "cache", document: "documents" },
};
