const { files, folders } = globalThis.phone;

const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
    this.name = this.uri.split('/').at(-1);
  }
}

export class File extends Entry {
  get exists() {
    return files.has(this.uri);
  }
  async copy(destination) {
    if (!this.exists || !folders.has(parentOf(destination.uri))) throw new Error('No such file');
    if (destination.exists) throw new Error('The destination already exists');
    files.set(destination.uri, files.get(this.uri));
  }
  delete() {
    if (!files.delete(this.uri)) throw new Error('No such file');
  }
}

export class Directory extends Entry {
  create({ idempotent } = {}) {
    if (folders.has(this.uri) && !idempotent) throw new Error('The directory already exists');
    folders.add(this.uri);
  }
  list() {
    if (!folders.has(this.uri)) throw new Error('No such directory');
    return [...files.keys()]
      .filter((uri) => parentOf(uri) === this.uri)
      .map((uri) => new File(uri));
  }
}

export const Paths = {
  cache: new Directory('file:///cache'),
  document: new Directory('file:///documents'),
};
