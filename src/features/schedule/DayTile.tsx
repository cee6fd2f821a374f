import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components';
import { maxFontScale } from '@/theme';
import { getEventDayParts } from '@/utils/eventTimes';

/** Hidden from screen readers, because the row's label has the full date. */
export function DayTile({ startsAt }: { startsAt: string }): ReactNode {
  const { weekday, day } = getEventDayParts(startsAt);
  return (
    <View aria-hidden style={{ minWidth: 40, alignItems: 'center' }}>
      <Text
        variant="overline"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={maxFontScale.compact}
      >
        {weekday}
      </Text>
      <Text variant="title" maxFontSizeMultiplier={maxFontScale.compact}>
        {day}
      </Text>
    </View>
  );
}
