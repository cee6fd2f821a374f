import type { ReactNode } from 'react';

import type { GroupListItem } from '@/api';
import { Card, CourtThumbnail, ListRow } from '@/components';
import { formatEventDateTime } from '@/utils/eventTimes';
import { roleLabels } from '@/utils/labels';
import { openGroup } from '@/utils/navigation';
import { formatCount } from '@/utils/numbers';

export function GroupCard({ group }: { group: GroupListItem }): ReactNode {
  const nextEvent = group.nextEventStartsAt
    ? `Next: ${formatEventDateTime(group.nextEventStartsAt)}`
    : 'Nothing scheduled';
  return (
    <Card padded={false}>
      <ListRow
        title={group.name}
        subtitle={`${roleLabels[group.myRole]} · ${formatCount(group.memberCount, 'member')}\n${nextEvent}`}
        leading={<CourtThumbnail sport={group.sport} />}
        onPress={() => openGroup(group.id)}
      />
    </Card>
  );
}
