import { AccessibilityInfo, View } from 'react-native';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { GUTTER, RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { themedStyles } from '@/context/theme-context';
import { useReducedMotion } from '@/hooks/use-reduced-motion';

import { Icon } from './icon';
import { Tap } from './tap';
import { Text } from './text';
import { useTopClearance } from './top-corners';

type Extras = { detail?: string; open?: () => void };

export function showToast(type: 'success' | 'error', text: string, extras: Extras = {}) {
  Toast.show({ type, text1: text, props: extras, visibilityTime: type === 'error' ? 6000 : 2500 });
  AccessibilityInfo.announceForAccessibility([text, extras.detail].join(' '));
}

export const hideToast = () => Toast.hide();

function Pill({
  type,
  text1,
  isVisible,
  hide,
  props: { detail, open },
}: ToastConfigParams<Extras>) {
  const styles = useStyles();
  if (!isVisible) return null;
  const good = type === 'success';
  const content = (
    <>
      <Icon
        name={good ? 'checkmark-circle' : 'alert-circle'}
        size={22}
        color={good ? 'onToastGood' : 'onToastBad'}
      />
      <Text strong color="onPhoto" style={styles.text}>
        {text1}
      </Text>
      {detail && <Text color="onToastMuted">{detail}</Text>}
    </>
  );
  if (!open) return <View style={styles.pill}>{content}</View>;
  return (
    <Tap
      // Or the toast's own swipe takes a tap that moves at all.
      cancelable={false}
      style={styles.pill}
      onPress={() => {
        hide();
        open();
      }}
    >
      {content}
      <Icon name="chevron-forward" size={16} color="onToastMuted" />
    </Tap>
  );
}

const announced: ToastConfig[string] = (params) => (
  <View role="status">
    <Pill {...params} />
  </View>
);
const config = { success: announced, error: announced };

export function Toasts() {
  const top = useTopClearance();
  const duration = useReducedMotion() ? 0 : 120;
  return <Toast config={config} topOffset={top} animationConfig={{ type: 'timing', duration }} />;
}

const useStyles = themedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH_TARGET,
    marginHorizontal: GUTTER,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    borderRadius: RADIUS.panel,
    backgroundColor: colors.toast,
  },
  text: { flexShrink: 1 },
}));
