/** The parts of expo-file-system that the app uses, with the same failures, in memory. */
export const fileContents = new Map();
export const directoryUris = new Set();

const isChildOf = (parentUri) => (uri) => uri.startsWith(`${parentUri}/`);
const getParentUri = (uri) => uri.slice(0, uri.lastIndexOf('/'));

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
    this.name = this.uri.split('/').at(-1);
  }

  get exists() {
    return fileContents.has(this.uri) || directoryUris.has(this.uri);
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    const uris = [this.uri, ...[...fileContents.keys()].filter(isChildOf(this.uri))];
    uris.forEach((uri) => fileContents.delete(uri));
    directoryUris.delete(this.uri);
  }
}

export class Directory extends Entry {
  create({ idempotent, intermediates } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    directoryUris.add(this.uri);
    if (intermediates) directoryUris.add(getParentUri(this.uri));
  }

  list() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    const uris = [...fileContents.keys(), ...directoryUris];
    return uris.filter((uri) => getParentUri(uri) === this.uri).map((uri) => new Entry(uri));
  }
}

export class File extends Entry {
  get extension() {
    return this.name.match(/\.\w+$/)?.[0] ?? '';
  }

  create({ overwrite } = {}) {
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
    this.write('');
  }

  write(text, { append } = {}) {
    if (!directoryUris.has(getParentUri(this.uri))) throw new Error(`No directory for ${this.uri}`);
    fileContents.set(this.uri, (append ? fileContents.get(this.uri) : '') + text);
  }

  async copy(destination) {
    await new Promise(setImmediate);
    destination.write(fileContents.get(this.uri));
  }
}

export const Paths = {
  document: new Directory('file:///documents'),
  cache: new Directory('file:///cache'),
};
