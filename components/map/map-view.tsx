import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/theme';
import { useServices } from '@/context/services-context';
import { themedStyles } from '@/context/theme-context';
import type { MapSurfaceProps } from '@/device/maps/types';
import { useTiles } from '@/hooks/use-map';

import { Attribution } from './attribution';

type Props = Omit<MapSurfaceProps, 'tiles'> & {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

export const useHasMap = () => useServices().device.maps.Surface !== null;

/** Every map in the app. Draws nothing in a build that can't mount one. */
export function MapView({ style, children, ...surface }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { maps } = useServices().device;
  const { tiles, offline } = useTiles();
  if (!maps.Surface) return null;
  return (
    <View style={[styles.map, style]}>
      <maps.Surface {...surface} tiles={tiles} />
      {tiles && <Attribution />}
      {offline && (
        <Row style={styles.offline}>
          <Icon name="cloud-offline-outline" size={16} color="coral" />
          <Text role="alert" variant="caption" strong style={styles.notice}>
            {t('map.offline')}
          </Text>
        </Row>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  map: { flexGrow: 1, overflow: 'hidden', backgroundColor: colors.well },
  offline: {
    alignSelf: 'center',
    margin: 8,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surface,
  },
  notice: { flexShrink: 1 },
}));
