import { useEffect, useImperativeHandle, useState } from 'react';

import { camera as webcam, type Camera, type PreviewProps } from '@/device/camera';

import { dishAddress, photographDish } from '../sample/dish-photos';

let knownToLackWebcam = false;

async function hasWebcam() {
  const devices = await navigator.mediaDevices.enumerateDevices();
  knownToLackWebcam = !devices.some(({ kind }) => kind === 'videoinput');
  return !knownToLackWebcam;
}

/** Shows a drawn dish, and the next one after each shot. */
function DrawnPreview({ ref, magnification, onReady }: PreviewProps) {
  const [dish, setDish] = useState(0);
  useEffect(onReady);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await photographDish(dish, 1440, 1920);
      setDish(dish + 1);
      return URL.createObjectURL(photo);
    },
  }));
  return (
    <img
      alt=""
      src={dishAddress(dish)}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        scale: `${magnification}`,
      }}
    />
  );
}

function Preview(props: PreviewProps) {
  const [drawn, setDrawn] = useState(() => knownToLackWebcam);
  if (drawn) return <DrawnPreview {...props} />;
  return (
    <webcam.Preview
      {...props}
      // A browser says that it is ready before the video plays, and a shot then comes out black.
      onReady={() => document.querySelector('video')?.addEventListener('playing', props.onReady)}
      onError={async () => ((await hasWebcam()) ? props.onError() : setDrawn(true))}
    />
  );
}

/** The real camera, or drawn dishes on a computer that has none. */
export const camera: Camera = {
  Preview,
  permission: {
    ...webcam.permission,
    // With no webcam the browser would refuse without asking, though nobody has said no.
    async check() {
      const answer = await webcam.permission.check();
      if (answer.granted || (await hasWebcam())) return answer;
      const { state } = await navigator.permissions.query({ name: 'camera' });
      return { ...answer, granted: state !== 'denied' };
    },
  },
};
