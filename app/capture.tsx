import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'zustand';

import { CameraUnavailable, type CameraTrouble } from '@/components/capture/camera-unavailable';
import { useLibraryImport } from '@/components/capture/use-library-import';
import { Viewfinder } from '@/components/capture/viewfinder';
import { DarkPage } from '@/components/ui/layout';
import { useServices } from '@/context/services-context';
import { useCameraPermission } from '@/hooks/use-camera-permission';
import { useForeground } from '@/hooks/use-presence';

export function CaptureScreen() {
  const navigation = useNavigation();
  const library = useLibraryImport();
  const allowed = useCameraPermission();
  const [focused, foreground] = [useIsFocused(), useForeground()];
  // Releasing the camera in mid-shot would lose the photo.
  const needed = useStore(
    useServices().shutter.state,
    ({ busy }) => busy || (focused && foreground),
  );
  const [fault, setFault] = useState<CameraTrouble | null>(null);
  if (fault && !needed) setFault(null);

  const trouble = allowed === false ? 'denied' : fault;
  const openDiary = () => navigation.navigate('Tabs', { screen: 'Timeline' });

  if (trouble)
    return (
      <CameraUnavailable
        trouble={trouble}
        library={library}
        onRetry={() => setFault(null)}
        onOpenDiary={openDiary}
      />
    );
  return (
    <DarkPage>
      {allowed && needed && (
        <Viewfinder library={library} onOpenDiary={openDiary} onTrouble={setFault} />
      )}
    </DarkPage>
  );
}
