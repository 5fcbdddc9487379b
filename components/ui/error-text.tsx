import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from './text';

export function ErrorText({ children }: { children: string }) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(children), [children]);
  return (
    <Text role="alert" variant="caption" color="coral">
      {children}
    </Text>
  );
}
