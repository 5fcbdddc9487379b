import { Component } from 'react';

import { IOS, nativeError, offThread, permission, phone, writeTemporary } from './phone';
import { picture } from './pictures';

// The sensor lies on its side. iOS crops its frame to the shape of the preview.
const [LONG, SHORT] = [2000, IOS ? 925 : 1500];

const after = (ms) => new Promise((resolve) => ms < Infinity && setTimeout(resolve, ms));

/** Follows CameraView.swift, CameraPhotoCapture.swift and ExpoCameraView.kt. */
export class NativeCameraView extends Component {
  hasOutput = false;
  capturing = false;

  async start(announce) {
    this.hasOutput = false;
    await after(phone.camera.startMs);
    if (!phone.camera.views.has(this)) return;
    const { inUse } = phone.camera;
    this.hasOutput = !inUse;
    if (inUse) this.props.onMountError({ nativeEvent: { message: 'The camera is in use' } });
    // iOS says that it is ready even after an error.
    if (announce && (IOS || !inUse)) this.props.onCameraReady();
  }

  componentDidMount() {
    phone.camera.views.add(this);
    this.start(true);
  }

  componentDidUpdate({ facing }) {
    if (facing !== this.props.facing) this.start(!IOS);
  }

  componentWillUnmount() {
    phone.camera.views.delete(this);
  }

  async takePicture(options) {
    const fail = (iosCode) => (IOS ? Promise.reject(nativeError(iosCode)) : after(Infinity));
    if (!this.hasOutput) return fail('ERR_CAMERA_OUTPUT_NOT_READY');
    if (IOS && this.capturing) throw nativeError('ERR_CAMERA_NOT_READY');

    const { facing, flashMode, responsiveOrientationWhenOrientationLocked } = this.props;
    // An Android front camera has no lamp.
    const lit = flashMode === 'screen' || (flashMode === 'on' && (IOS || facing === 'back'));
    phone.camera.shots.push({ facing, lit, overlapped: this.capturing, options });
    this.capturing = true;
    await after(phone.camera.exposureMs);
    this.capturing = false;
    if (!phone.camera.views.has(this)) return fail('ERR_CAMERA_UNMOUNTED');

    const turned = !phone.sideways || (IOS && !responsiveOrientationWhenOrientationLocked);
    const sensorSize = { width: LONG, height: SHORT };
    const size = turned ? { width: SHORT, height: LONG } : sensorSize;
    const raw = !IOS && options.skipProcessing;
    const jpeg = await offThread(picture({ ...size, turned: turned && (IOS || raw) }));
    if (phone.diskFull && !IOS) throw nativeError('E_TAKING_PICTURE_FAILED');
    const uri = phone.diskFull ? undefined : writeTemporary('Camera', jpeg);
    return { uri, ...(raw ? sensorSize : size) };
  }

  render() {
    return null;
  }
}

export const ExpoCamera = {
  getCameraPermissionsAsync: permission('camera').check,
  requestCameraPermissionsAsync: permission('camera').request,
};
