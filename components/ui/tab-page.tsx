import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/constants/theme';

import { Page } from './layout';
import { Text } from './text';

/** A tab's screen, under its large title. */
export function TabPage({ title, children }: { title: string; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <Page style={{ paddingTop: insets.top }}>
      <Text variant="title" role="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({ title: { marginHorizontal: GUTTER, marginVertical: 10 } });
