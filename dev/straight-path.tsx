import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { openDatabaseAsync } from 'expo-sqlite';
import { useRef, useState } from 'react';

import { camera, type Sensor } from '@/device/camera';

import { files } from './stand-ins/files';

async function openTable() {
  const database = await openDatabaseAsync('baseline.db');
  await database.execAsync('create table if not exists meals (photo text)');
  return database;
}

/** The benchmark's baseline: take, resize, write and insert, in a row, on the app's libraries. */
export function StraightPath() {
  const sensor = useRef<Sensor>(null);
  const [database] = useState(openTable);
  const [saves, setSaves] = useState(0);

  async function save() {
    const shot = ImageManipulator.manipulate((await sensor.current?.takePhoto()) ?? '');
    const resized = await shot.resize({ width: 1600 }).renderAsync();
    const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
    const path = `baseline/${crypto.randomUUID()}.jpg`;
    await files.keep(uri, path);
    await (await database).runAsync('insert into meals values (?)', path);
    setSaves(saves + 1);
    resized.release();
  }

  return (
    <>
      <camera.Preview
        ref={sensor}
        facing="back"
        flash={false}
        magnification={1}
        onReady={() => {}}
        onError={() => {}}
      />
      <button aria-label="Take photo" onClick={save} style={{ zIndex: 1 }}>
        <span role="status">{saves > 0 && `Saved ${saves}`}</span>
      </button>
    </>
  );
}
