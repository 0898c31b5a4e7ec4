// Stands in for the native half of expo-file-system, on a real folder, and refuses what the stricter phone refuses.
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const root = fs.mkdtempSync(join(tmpdir(), 'device-'));

class Entry {
  constructor(uri) {
    this.address = uri;
  }

  get path() {
    // java.net.URI
    if (/[ "<>[\\\]^`{|}]/.test(this.address)) throw new Error(`Illegal character in ${this.address}`);
    return decodeURIComponent(this.address.replace('file://', ''));
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  validatePath() {}

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

class FileSystemFile extends Entry {
  get uri() {
    return this.address;
  }

  get size() {
    return fs.statSync(this.path).size;
  }

  get modificationTime() {
    return fs.statSync(this.path).mtimeMs;
  }

  create() {
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }

  write(content) {
    fs.writeFileSync(this.path, content);
  }

  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }

  copy(target) {
    fs.copyFileSync(this.path, target.path, fs.constants.COPYFILE_EXCL);
  }

  move(target) {
    this.copy(target);
    this.delete();
    this.address = target.address;
  }
}

class FileSystemDirectory extends Entry {
  get uri() {
    return this.address.replace(/\/?$/, '/');
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
    else if (!idempotent) throw new Error('It already exists');
  }

  listAsRecords() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => ({ isDirectory: entry.isDirectory(), uri: this.uri + encodeURIComponent(entry.name) }));
  }
}

export const nativeModule = {
  FileSystemFile,
  FileSystemDirectory,
  documentDirectory: `file://${root}/documents/`,
  cacheDirectory: `file://${root}/`,
};
