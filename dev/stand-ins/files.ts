import type { Files } from '@/device/files';

import { sharedSamplePath } from '../sample/sample-photos';

const folders: Record<string, Promise<FileSystemDirectoryHandle>> = {};

function folderOf(path: string) {
  const name = path.replace(/\/.*/, '');
  return (folders[name] ??= navigator.storage
    .getDirectory()
    .then((root) => root.getDirectoryHandle(name, { create: true })));
}

const nameOf = (path: string) => path.replace(/.*\//, '');

async function write(path: string, data: FileSystemWriteChunkType) {
  const file = await (await folderOf(path)).getFileHandle(nameOf(path), { create: true });
  const stream = await file.createWritable();
  await stream.write(data);
  await stream.close();
}

// The browser's camera gives a data address, which `fetch` takes far longer to decode.
const bytesAt = async (uri: string) =>
  uri.startsWith('data:')
    ? Uint8Array.fromBase64(uri.slice(uri.indexOf(',') + 1))
    : (await fetch(uri)).arrayBuffer();

/** Resolves once `files.uri` addresses can be loaded. */
export async function serveStoredFiles() {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;
  await serviceWorker.register('/stored-files.js');
  (await serviceWorker.ready).active?.postMessage('claim');
  await new Promise((resolve) => serviceWorker.addEventListener('controllerchange', resolve));
}

export const files: Files = {
  // The query keeps each sample meal's image apart, so that it is decoded as a real one would be.
  uri: (path) => `/stored/${sharedSamplePath(path)}?${nameOf(path)}`,
  keep: async (uri, path) => write(path, await bytesAt(uri)),
  write,
  async read(path) {
    const file = await (await folderOf(path)).getFileHandle(nameOf(sharedSamplePath(path)));
    return new Uint8Array(await (await file.getFile()).arrayBuffer());
  },
  async list(folder) {
    const names = await Array.fromAsync((await folderOf(folder)).keys());
    return names.map((name) => `${folder}/${name}`);
  },
  async remove(path) {
    await (await folderOf(path)).removeEntry(nameOf(path)).catch((error: DOMException) => {
      if (error.name !== 'NotFoundError') throw error;
    });
  },
  discard: async (uri) => URL.revokeObjectURL(uri),
  // A page's temporary addresses end with it.
  discardOlderThan: async () => {},
};
