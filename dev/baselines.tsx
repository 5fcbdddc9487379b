import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { useRef, useState } from 'react';

import { camera, type Sensor } from '@/device/camera';
import { openDatabase } from '@/device/sqlite';

import { pageSetting } from './page-settings';
import { files } from './stand-ins/files';

async function openWithTable() {
  const database = await openDatabase();
  await database.query('create table if not exists baseline (photo text)', []);
  return database;
}

/** What the benchmarks compare the app with: the same jobs, done directly on the same libraries. */
export function Baselines() {
  const sensor = useRef<Sensor>(null);
  const [database] = useState(openWithTable);
  const [runs, setRuns] = useState(0);
  const saving = pageSetting('baseline') === 'save';

  async function takeResizeWriteInsert() {
    const shot = ImageManipulator.manipulate((await sensor.current?.takePhoto()) ?? '');
    const resized = await shot.resize({ width: 1600 }).renderAsync();
    const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
    const path = `baseline/${crypto.randomUUID()}.jpg`;
    await files.keep(uri, path);
    await (await database).query('insert into baseline values (?)', [path]);
  }

  async function scanSearchColumn() {
    await (await database).query('select count(*) from meals where instr(searchText, ?)', ['qqq']);
  }

  async function run() {
    await (saving ? takeResizeWriteInsert() : scanSearchColumn());
    setRuns(runs + 1);
  }

  return (
    <>
      {saving && (
        <camera.Preview
          ref={sensor}
          facing="back"
          flash={false}
          magnification={1}
          onReady={() => {}}
          onError={() => {}}
        />
      )}
      <button data-runs={runs} onClick={run} />
    </>
  );
}
