import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { RADIUS } from '@/constants/theme';
import { useServices } from '@/context/services-context';
import { themedStyles } from '@/context/theme-context';

export function ShutterButton({ live, onPress }: { live: boolean; onPress(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const busy = useStore(useServices().shutter.state, (shutter) => shutter.busy);
  return (
    // A busy shutter takes no photo, but still hears the tap: it may be the one past the limit.
    <Pressable
      role="button"
      aria-label={t('capture.takePhoto')}
      aria-busy={busy}
      disabled={!live}
      onPress={onPress}
      style={styles.ring}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.disc,
            (pressed || busy) && styles.pressed,
            (busy || !live) && styles.waiting,
          ]}
        />
      )}
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  ring: {
    width: 80,
    height: 80,
    padding: 5,
    borderWidth: 4,
    borderRadius: RADIUS.round,
    borderColor: colors.onPhoto,
    // Keeps the ring visible over a white plate.
    backgroundColor: colors.shade,
    boxShadow: `0 0 8px ${colors.shade}`,
  },
  disc: { flex: 1, borderRadius: RADIUS.round, backgroundColor: colors.onPhoto },
  pressed: { transform: [{ scale: 0.86 }] },
  waiting: { opacity: 0.5 },
}));
