import { CACHE_DIRECTORY, phone, writeFile } from '../phone';

// The part of expo-file-system that the app uses, over the phone's map of files.

const joinUri = (parts) => parts.map((part) => part.uri ?? part).join('/');

export const Paths = {
  get document() {
    return phone.documentDirectory;
  },
  cache: CACHE_DIRECTORY,
};

const isAppFile = (uri) => [Paths.document, Paths.cache].some((root) => uri.startsWith(`${root}/`));

function assertWritable(uri) {
  if (!isAppFile(uri)) throw new Error(`Missing 'WRITE' permission for ${uri}`);
}

function assertReadable(uri) {
  if (!isAppFile(uri) && !uri.startsWith('content://')) {
    throw new Error(`Missing 'READ' permission for ${uri}`);
  }
}

export class Directory {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }
  listUris = () => [...phone.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  get exists() {
    return this.listUris().length > 0;
  }
  list() {
    const childNames = this.listUris().map((uri) => uri.slice(this.uri.length + 1).split('/')[0]);
    return [...new Set(childNames)].map((name) => {
      const file = new File(this, name);
      return file.exists ? file : new Directory(this, name);
    });
  }
  create() {}
  delete = () => this.listUris().forEach((uri) => phone.files.delete(uri));
}

export class File {
  static async downloadFileAsync(url, destination, { signal }) {
    const response = await fetch(url, { signal });
    if (!response.ok) throw new Error(`UnableToDownload: status ${response.status}`);
    destination.write(await response.arrayBuffer());
    return destination;
  }

  constructor(...parts) {
    this.uri = joinUri(parts);
    this.name = this.uri.split('/').at(-1);
    this.parentDirectory = new Directory(this.uri.replace(/\/[^/]*$/, ''));
  }
  get exists() {
    return phone.files.has(this.uri);
  }
  get size() {
    return this.readBytes().length;
  }
  readBytes() {
    assertReadable(this.uri);
    if (!this.exists) throw new Error(`No file at ${this.uri}`);
    return phone.files.get(this.uri);
  }
  open = () => ({ readBytes: (count) => this.readBytes().subarray(0, count), close() {} });
  base64 = async () => this.readBytes().toString('base64');
  text = async () => this.readBytes().toString();
  write(content, { encoding } = {}) {
    assertWritable(this.uri);
    writeFile(this.uri, Buffer.from(content, encoding));
  }
  delete = () => {
    assertWritable(this.uri);
    if (!phone.files.delete(this.uri)) throw new Error(`No file at ${this.uri}`);
  };
  copy = async (destination) => destination.write(this.readBytes());
  move = async (destination) => this.copy(destination).then(this.delete);
}
