import { Camera as ExpoCamera, CameraView, type FlashMode } from 'expo-camera';
import { useImperativeHandle, useRef, type ComponentType, type Ref } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { Permission } from './permission';

export type Sensor = {
  /** Gives a temporary JPEG. Calls must not overlap, and on Android one may never settle. */
  takePhoto(): Promise<string>;
};

export type PreviewProps = {
  ref: Ref<Sensor>;
  facing: 'back' | 'front';
  flash: boolean;
  /** 1 is no zoom. */
  magnification: number;
  /** Fires at least once a mount. iOS doesn't repeat it when `facing` changes. */
  onReady(): void;
  onError(): void;
};

/** The camera is on for as long as `Preview` is mounted. */
export type Camera = { permission: Permission; Preview: ComponentType<PreviewProps> };

const WARM_UP_TRIES = 60;
const WARM_UP_PAUSE_MS = 30;
const WARM_UP_CODES = ['ERR_CAMERA_NOT_READY', 'ERR_CAMERA_OUTPUT_NOT_READY'];

async function takePhoto(view: CameraView | null, triesLeft = WARM_UP_TRIES): Promise<string> {
  try {
    // `skipProcessing` has Android write the sensor's JPEG as it is; it is turned upright later.
    const picture = await view?.takePictureAsync({
      imageType: 'jpg',
      quality: 0.9,
      skipProcessing: true,
      shutterSound: false,
    });
    // iOS swallows a failed write.
    if (!picture?.uri) throw new Error('The camera wrote no file');
    return picture.uri;
  } catch (error) {
    const warmingUp = WARM_UP_CODES.includes((error as { code: string }).code);
    if (!warmingUp || triesLeft === 0) throw error;
    await new Promise((resolve) => setTimeout(resolve, WARM_UP_PAUSE_MS));
    return takePhoto(view, triesLeft - 1);
  }
}

// `zoom` is an exponent of the lens's most on iOS, and a share of it on Android. The library
// doesn't tell that most, so these are typical values.
function zoomFor(magnification: number): number {
  if (magnification === 1) return 0;
  return Platform.OS === 'ios' ? Math.log(magnification) / Math.log(120) : magnification / 8;
}

// One mode for both lenses: CameraX throws if it becomes `screen` while the back one is still
// bound. On the back, the library turns `screen` into the lamp.
const FLASH_ON: FlashMode = Platform.OS === 'android' ? 'screen' : 'on';

function Preview({ ref, facing, flash, magnification, onReady, onError }: PreviewProps) {
  const view = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({ takePhoto: () => takePhoto(view.current) }), []);
  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      facing={facing}
      flash={flash ? FLASH_ON : 'off'}
      zoom={zoomFor(magnification)}
      animateShutter={false}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const camera: Camera = {
  permission: {
    check: () => ExpoCamera.getCameraPermissionsAsync(),
    request: () => ExpoCamera.requestCameraPermissionsAsync(),
  },
  Preview,
};
