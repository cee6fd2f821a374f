import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { GroupListItem } from '@/api';
import { Card, Divider, Icon, Pill, Row, Text } from '@/components';
import { createStyles, radii, spacing } from '@/theme';
import { formatEventDateTime } from '@/utils/eventTimes';
import { roleLabels, sportLabels } from '@/utils/labels';
import { openGroup } from '@/utils/navigation';
import { formatCount } from '@/utils/numbers';

import { GroupHeading } from './GroupHeading';

export function GroupCard({ group }: { group: GroupListItem }): ReactNode {
  const styles = useStyles();
  const startsAt = group.nextEventStartsAt;
  return (
    <Card onPress={() => openGroup(group.id)} style={styles.card}>
      <GroupHeading
        name={group.name}
        sport={group.sport}
        subtitle={`${sportLabels[group.sport]} · ${formatCount(group.memberCount, 'member')}`}
      >
        {group.unreadCount > 0 && (
          <View
            role="img"
            aria-label={formatCount(group.unreadCount, 'unread message')}
            style={styles.unreadDot}
          />
        )}
        <Icon name="chevron-forward" size={18} />
      </GroupHeading>
      <Divider />
      <Row>
        <Icon name="calendar-outline" size={18} color={startsAt ? 'primary' : 'onSurfaceVariant'} />
        <Text
          variant="bodySmall"
          weight={startsAt ? 'semibold' : 'regular'}
          color={startsAt ? 'onSurface' : 'onSurfaceVariant'}
          style={styles.nextEvent}
        >
          {startsAt ? formatEventDateTime(startsAt) : 'Nothing scheduled'}
        </Text>
        <Pill
          label={roleLabels[group.myRole]}
          tone={group.myRole === 'captain' ? 'success' : 'neutral'}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.md },
  unreadDot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.primary },
  nextEvent: { flex: 1 },
}));
