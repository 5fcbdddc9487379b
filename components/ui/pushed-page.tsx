import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/constants/theme';

import { BackButton } from './back-button';
import { Fill, Page, Row } from './layout';
import { Text } from './text';

/** A screen pushed over the tabs, with the way back. */
export function PushedPage({ title, children }: { title?: string; children?: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <Page style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <Row style={styles.bar}>
        <BackButton fill="surface" />
        <Fill>
          {title && (
            <Text variant="section" role="heading">
              {title}
            </Text>
          )}
        </Fill>
      </Row>
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 12, paddingHorizontal: GUTTER, paddingVertical: 10 },
});
