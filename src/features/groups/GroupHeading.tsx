import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Sport } from '@/api';
import { CourtThumbnail, Row, Text } from '@/components';
import { createStyles, spacing } from '@/theme';

interface GroupHeadingProps {
  name: string;
  sport: Sport;
  subtitle: string;
  /** Rendered at the trailing edge. */
  children?: ReactNode;
}

export function GroupHeading({ name, sport, subtitle, children }: GroupHeadingProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="xs">
      <CourtThumbnail sport={sport} />
      <View style={styles.text}>
        <Text variant="heading">{name}</Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {subtitle}
        </Text>
      </View>
      {children}
    </Row>
  );
}

const useStyles = createStyles(() => ({
  text: { flex: 1, marginLeft: spacing.sm },
}));
