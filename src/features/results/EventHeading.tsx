import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { EventHeader } from '@/api';
import { Text } from '@/components';
import { formatEventDate } from '@/utils/eventTimes';

interface EventHeadingProps {
  title: string;
  event: EventHeader;
}

export function EventHeading({ title, event }: EventHeadingProps): ReactNode {
  return (
    <View>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <Text variant="bodySmall" color="onSurfaceVariant">
        {event.seriesName} · {formatEventDate(event.startsAt)}
      </Text>
    </View>
  );
}
