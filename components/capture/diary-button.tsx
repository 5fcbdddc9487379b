import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { MealImage } from '@/components/ui/meal-image';
import { Tap } from '@/components/ui/tap';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/context/theme-context';
import { useLatestMeal } from '@/hooks/use-meals';
import { useReducedMotion } from '@/hooks/use-reduced-motion';

export const SIDE_BUTTON_SIZE = 56;

const SETTLE = {
  animationName: {
    from: { opacity: 0, transform: [{ translateX: 70 }, { translateY: -190 }, { scale: 3 }] },
    '25%': { opacity: 1 },
    to: { opacity: 1, transform: [{ translateX: 0 }, { translateY: 0 }, { scale: 1 }] },
  },
  animationDuration: 380,
  animationTimingFunction: 'ease-out' as const,
};

/** The last meal's thumbnail, which each new shot settles into. */
export function DiaryButton({ showsPhoto, onPress }: { showsPhoto: boolean; onPress(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const latest = useLatestMeal();
  const reducedMotion = useReducedMotion();
  const justShot = latest?.photoState === 'original';
  return (
    <Tap aria-label={t('capture.openDiary')} onPress={onPress} style={styles.button}>
      <Icon name="albums" size={24} color="onPhoto" />
      {showsPhoto && latest && (
        <Animated.View key={latest.id} style={[styles.print, justShot && !reducedMotion && SETTLE]}>
          <MealImage photo={latest} size="thumbnail" style={styles.photo} />
        </Animated.View>
      )}
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIDE_BUTTON_SIZE,
    height: SIDE_BUTTON_SIZE,
    borderRadius: RADIUS.photo,
    backgroundColor: colors.scrim,
  },
  print: {
    ...StyleSheet.absoluteFill,
    padding: 2,
    borderRadius: RADIUS.photo,
    backgroundColor: colors.onPhoto,
    pointerEvents: 'none',
  },
  photo: { flex: 1, borderRadius: RADIUS.photo - 2 },
}));
