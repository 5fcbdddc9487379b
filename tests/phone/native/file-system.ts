import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { caches, documents, nativeError, phone } from './phone';

const stat = (file) => fs.statSync(file, { throwIfNoEntry: false });

/** Follows FileSystemPath.swift and FileSystemPath.kt. */
class NativePath {
  constructor(uri) {
    // Both platforms throw for what isn't a file URI, an empty one included.
    this.path = path.resolve(fileURLToPath(uri));
  }
  validatePath() {}
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
  async move(destination, { overwrite } = {}) {
    if (destination.exists && !overwrite) throw nativeError('ERR_DESTINATION_ALREADY_EXISTS');
    if (destination.exists) destination.delete();
    fs.renameSync(this.path, destination.path);
    this.path = destination.path;
  }
}

class FileSystemFile extends NativePath {
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get exists() {
    return stat(this.path)?.isFile() ?? false;
  }
  get size() {
    return stat(this.path)?.size ?? null;
  }
  get lastModified() {
    return stat(this.path)?.mtimeMs ?? null;
  }
  bytesSync() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  async bytes() {
    return this.bytesSync();
  }
  write(bytes) {
    if (phone.diskFull) throw nativeError('ERR_UNEXPECTED');
    fs.writeFileSync(this.path, bytes);
  }
}

class FileSystemDirectory extends NativePath {
  get uri() {
    return `${pathToFileURL(this.path).href}/`;
  }
  get exists() {
    return stat(this.path)?.isDirectory() ?? false;
  }
  create({ idempotent, intermediates = false } = {}) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.path, { recursive: intermediates });
  }
  listAsRecords() {
    return [...fs.readdirSync(this.path, { withFileTypes: true })].map((item) => ({
      isDirectory: item.isDirectory(),
      uri: pathToFileURL(path.join(this.path, item.name)).href,
    }));
  }
}

function systemFolder(folder) {
  fs.mkdirSync(folder, { recursive: true });
  return `${pathToFileURL(folder).href}/`;
}

export const FileSystem = {
  FileSystemFile,
  FileSystemDirectory,
  get documentDirectory() {
    return systemFolder(documents());
  },
  get cacheDirectory() {
    return systemFolder(caches());
  },
};
