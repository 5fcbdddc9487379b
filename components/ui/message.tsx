import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, RADIUS } from '@/constants/theme';
import { themedStyles } from '@/context/theme-context';

import { Icon, type IconName } from './icon';
import { Text } from './text';

type Props = { icon: IconName; title?: string; body?: string; children?: ReactNode };

/** Says what happened, above the buttons for what to do next. */
export function Message({ icon, title, body, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.message}>
      <View style={styles.badge}>
        <Icon name={icon} size={28} />
      </View>
      {title && (
        <Text variant="headline" role="heading" centered>
          {title}
        </Text>
      )}
      {body && (
        <Text color="muted" centered>
          {body}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

/** A message that has the whole screen. */
export function MessagePage(props: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const clear = { paddingTop: insets.top + GUTTER, paddingBottom: insets.bottom + GUTTER };
  return (
    <ScrollView style={styles.page} contentContainerStyle={[styles.centre, clear]}>
      <Message {...props} />
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  message: { gap: 8 },
  badge: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: 64,
    marginBottom: 4,
    borderRadius: RADIUS.round,
    backgroundColor: colors.well,
  },
  actions: { gap: 10, marginTop: 12 },
  page: { backgroundColor: colors.page },
  centre: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: GUTTER * 1.5 },
}));
