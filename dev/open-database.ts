import { openDatabase } from '@/device/sqlite';

import { pageSetting } from './page-settings';
import { fillEmptyDiary } from './sample/fill-diary';
import { files, serveStoredFiles } from './stand-ins/files';

const NOTICE_DELAY_MS = 1000;
let onlyTab: Promise<void> | undefined;

/** A browser lets one tab hold the database file, so a second waits, and says why. */
async function becomeOnlyTab() {
  const notice = document.body.appendChild(document.createElement('dialog'));
  notice.textContent = 'Bapsnap is open in another tab. Close that one to go on here.';
  const timer = setTimeout(() => notice.showModal(), NOTICE_DELAY_MS);
  await new Promise((held) =>
    navigator.locks.request('diary', () => new Promise(() => held(true))),
  );
  clearTimeout(timer);
  notice.remove();
}

export async function openBrowserDatabase() {
  await Promise.all([(onlyTab ??= becomeOnlyTab()), serveStoredFiles()]);
  const connection = await openDatabase();
  const sampleSize = Number(pageSetting('sample'));
  if (sampleSize > 0) await fillEmptyDiary(connection, files, sampleSize);
  return connection;
}
