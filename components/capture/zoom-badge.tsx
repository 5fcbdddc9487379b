import { useTranslation } from 'react-i18next';

import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { themedStyles } from '@/context/theme-context';

export function ZoomBadge({ magnification, onReset }: { magnification: number; onReset(): void }) {
  const { t } = useTranslation();
  return (
    <Tap aria-label={t('capture.resetZoom')} onPress={onReset} style={useStyles().badge}>
      <Text variant="caption" strong color="onPhoto">
        {magnification.toFixed(1)}×
      </Text>
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    alignSelf: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    borderRadius: RADIUS.round,
    backgroundColor: colors.scrim,
  },
}));
