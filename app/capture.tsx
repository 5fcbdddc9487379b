import { useNavigation } from '@react-navigation/native';

import { CameraControls } from '@/components/capture/camera-controls';
import { CameraUnavailable } from '@/components/capture/camera-unavailable';
import { useLibraryImport } from '@/components/capture/use-library-import';
import { useCamera } from '@/hooks/use-camera';

/** Has no background: the camera's layer shows through it. */
export function CaptureScreen() {
  const navigation = useNavigation();
  const library = useLibraryImport();
  const trouble = useCamera();
  const openDiary = () => navigation.navigate('Tabs', { screen: 'Timeline' });

  if (trouble)
    return <CameraUnavailable trouble={trouble} library={library} onOpenDiary={openDiary} />;
  return <CameraControls library={library} onOpenDiary={openDiary} />;
}
