import type { ReactNode } from 'react';

import { Icon, type IconName, Row, Text } from '@/components';
import type { ColorToken } from '@/theme';

interface DetailLineProps {
  icon: IconName;
  text: string;
  color?: ColorToken;
}

export function DetailLine({ icon, text, color = 'onSurfaceVariant' }: DetailLineProps): ReactNode {
  return (
    <Row>
      <Icon name={icon} size={16} color={color} />
      <Text variant="bodySmall" color={color} style={{ flex: 1 }}>
        {text}
      </Text>
    </Row>
  );
}
