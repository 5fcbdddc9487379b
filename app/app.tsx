import { preventAutoHideAsync } from 'expo-splash-screen';

import { CameraLayer } from '@/components/capture/camera-layer';
import type { Device } from '@/device/device';
import { once } from '@/domain/once';
import { createServices } from '@/services/services';
import { createViewfinder } from '@/services/viewfinder';

import { Shell } from './shell';

/** The root component. It starts the camera first, and only then loads the rest of the app. */
export function createApp(device: Device) {
  void preventAutoHideAsync();
  const viewfinder = createViewfinder(device.camera.permission);
  void viewfinder.checkPermission({ mayPrompt: true });

  // Once, however often Android recreates the view.
  const services = once(() => createServices(device, viewfinder));
  const Screens = () => <Shell services={services()} />;

  return function App() {
    return (
      <CameraLayer camera={device.camera} viewfinder={viewfinder}>
        <Screens />
      </CameraLayer>
    );
  };
}
