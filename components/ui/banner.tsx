import type { ReactNode } from 'react';

import { Icon, type IconName } from './icon';
import { Card, Fill, Row } from './layout';
import { Text } from './text';

type Props = { icon: IconName; text: string; children?: ReactNode };

/** A notice that stays for as long as it is true. */
export function Banner({ icon, text, children }: Props) {
  return (
    <Card>
      <Row>
        <Icon name={icon} color="coral" />
        <Fill>
          <Text role="alert">{text}</Text>
        </Fill>
      </Row>
      {children}
    </Card>
  );
}
