import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { EventDetail } from '@/api';
import { Icon, Row, Text, Touchable } from '@/components';
import { cardPadding, createStyles, radii, spacing } from '@/theme';

export function AnswersBar({ event }: { event: EventDetail }): ReactNode {
  const styles = useStyles();
  const segments = [
    { label: 'In', count: event.inCount, style: styles.in },
    { label: 'Out', count: event.outCount, style: styles.out },
    { label: 'No answer', count: event.noAnswerCount, style: styles.none },
  ];
  return (
    <Touchable
      accessibilityHint="Shows who has answered"
      style={styles.container}
      onPress={() => router.push(`/groups/${event.groupId}/events/${event.id}/players`)}
    >
      <View style={styles.bar}>
        {segments.map(
          ({ label, count, style }) =>
            count > 0 && <View key={label} style={[style, { flex: count }]} />,
        )}
      </View>
      <Row>
        <Row wrap style={styles.legend}>
          {segments.map(({ label, count }) => (
            <Text key={label} variant="bodySmall">
              <Text variant="bodySmall" weight="semibold">
                {count}
              </Text>{' '}
              {label}
            </Text>
          ))}
        </Row>
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: spacing.sm, paddingHorizontal: cardPadding, paddingVertical: spacing.md },
  bar: { flexDirection: 'row', gap: 2, height: 8, overflow: 'hidden', borderRadius: radii.pill },
  in: { backgroundColor: colors.primary },
  out: { backgroundColor: colors.error },
  none: { backgroundColor: colors.outlineVariant },
  legend: { flex: 1, columnGap: spacing.lg },
}));
