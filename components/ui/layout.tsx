import { View, type ViewProps } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/context/theme-context';

/** Fills the screen with the page's colour. */
export function Page({ style, ...props }: ViewProps) {
  return <View {...props} style={[useStyles().page, style]} />;
}

/** Behind a whole photo, in either theme. */
export function DarkPage(props: ViewProps) {
  return <View {...props} style={useStyles().darkPage} />;
}

export function Card({ style, ...props }: ViewProps) {
  return <View {...props} style={[useStyles().card, style]} />;
}

export function Row({ wrap, style, ...props }: ViewProps & { wrap?: boolean }) {
  const styles = useStyles();
  return <View {...props} style={[styles.row, wrap && styles.wrap, style]} />;
}

/** Takes the room that its siblings leave. */
export function Fill({ style, ...props }: ViewProps) {
  return <View {...props} style={[useStyles().fill, style]} />;
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  darkPage: { flex: 1, backgroundColor: colors.night },
  card: { gap: 10, padding: 14, borderRadius: RADIUS.card, backgroundColor: colors.surface },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
}));
