import { View } from 'react-native';

import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useAction } from '@/components/ui/use-action';
import { RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { useServices, useSetting } from '@/context/services-context';
import { themedStyles } from '@/context/theme-context';
import type { Settings } from '@/domain/settings';

type Choice = 'theme' | 'fontScale' | 'language';
type Props<Key extends Choice> = {
  setting: Key;
  label: string;
  options: Record<Settings[Key], string>;
};

export function SegmentedSetting<Key extends Choice>({ setting, label, options }: Props<Key>) {
  const { device, stores } = useServices();
  const styles = useStyles();
  const chosen = useSetting(setting);
  const choose = useAction((option: string) => {
    device.haptics.select();
    return stores.settings.update({ [setting]: option });
  });
  return (
    <View style={styles.setting}>
      <Text>{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {Object.entries<string>(options).map(([option, name]) => (
          <Tap
            key={option}
            role="radio"
            aria-checked={option === chosen}
            aria-label={name}
            onPress={() => choose.run(option)}
            style={styles.target}
          >
            <View style={[styles.segment, option === chosen && styles.chosen]}>
              <Text variant="caption" strong centered color={option === chosen ? 'ink' : 'muted'}>
                {name}
              </Text>
            </View>
          </Tap>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  setting: { gap: 6 },
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.photo,
    backgroundColor: colors.well,
  },
  target: { flexGrow: 1, minHeight: TOUCH_TARGET, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADIUS.photo - 3,
  },
  chosen: { backgroundColor: colors.raised },
}));
