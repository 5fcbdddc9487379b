import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import mapboxMark from 'simple-icons/icons/mapbox.svg';

import { Row } from '@/components/ui/layout';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useAction } from '@/components/ui/use-action';
import { useServices } from '@/context/services-context';
import { themedStyles, useTheme } from '@/context/theme-context';

/** The logo and the three links that Mapbox requires on every map. */
export function Attribution() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const open = useAction(useServices().device.links.open);
  const links = [
    ['© Mapbox', 'https://www.mapbox.com/about/maps/'],
    ['© OpenStreetMap', 'https://www.openstreetmap.org/copyright'],
    [t('map.improve'), 'https://apps.mapbox.com/feedback/'],
  ] as const;
  return (
    <Row wrap style={styles.strip}>
      <View style={styles.logo}>
        <Image
          source={mapboxMark}
          tintColor={colors.ink}
          accessibilityLabel=""
          style={styles.mark}
        />
        <Text variant="tab">mapbox</Text>
      </View>
      {links.map(([label, url]) => (
        <Tap key={url} role="link" style={styles.link} onPress={() => open.run(url)}>
          <Text variant="tab" color="muted">
            {label}
          </Text>
        </Tap>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { rowGap: 0, paddingHorizontal: 8, backgroundColor: colors.glass },
  logo: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  link: { minHeight: 24, justifyContent: 'center' },
  mark: { width: 16, height: 16 },
}));
