import { Directory, File, Paths } from 'expo-file-system';

/** The app's durable storage. A path is relative to it; a temporary URI is a library's output. */
export type Files = {
  uri(path: string): string;
  /** Moves a temporary file into storage, replacing what is there. Not atomic. */
  keep(temporaryUri: string, path: string): Promise<void>;
  write(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  read(path: string): Promise<Uint8Array<ArrayBuffer>>;
  /** The paths of a folder's files. */
  list(folder: string): Promise<string[]>;
  /** Like `discard`, it does nothing for a file that is already gone. */
  remove(path: string): Promise<void>;
  discard(temporaryUri: string): Promise<void>;
  discardOlderThan(epochMs: number): Promise<void>;
};

const TEMPORARY_FOLDERS = ['Camera', 'ImageManipulator', 'ImagePicker'];

// A new object on each use: `move` repoints the one that it is called on.
const stored = (path: string) => new File(Paths.document, path);

function destination(path: string): File {
  const file = stored(path);
  file.parentDirectory.create({ idempotent: true });
  return file;
}

function filesIn(folder: Directory): File[] {
  return folder.exists ? folder.list().filter((item) => item instanceof File) : [];
}

function deleteIfPresent(file: File) {
  if (file.exists) file.delete();
}

export const files: Files = {
  uri: (path) => stored(path).uri,
  keep: async (uri, path) => new File(uri).move(destination(path), { overwrite: true }),
  write: async (path, bytes) => destination(path).write(bytes),
  read: async (path) => stored(path).bytes(),
  list: async (folder) =>
    filesIn(new Directory(Paths.document, folder)).map((file) => `${folder}/${file.name}`),
  remove: async (path) => deleteIfPresent(stored(path)),
  async discard(uri) {
    // An item that the picker couldn't read has no URI, and `File` throws for that.
    if (uri) deleteIfPresent(new File(uri));
  },
  async discardOlderThan(epochMs) {
    TEMPORARY_FOLDERS.flatMap((folder) => filesIn(new Directory(Paths.cache, folder)))
      .filter((file) => (file.lastModified ?? epochMs) < epochMs)
      .forEach(deleteIfPresent);
  },
};
