import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { EventSummary } from '@/api';
import { CheckboxRow, Pill } from '@/components';
import { useRsvp } from '@/hooks/useRsvp';
import { cardPadding, createStyles, spacing } from '@/theme';
import { formatEventDate, formatEventTime } from '@/utils/eventTimes';
import { OutboxStatus } from '@/widgets/OutboxStatus';

import { getRsvpPill } from './statusPills';

interface AdvanceRsvpRowProps {
  event: EventSummary;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

export function AdvanceRsvpRow({ event, isSelected, onChange }: AdvanceRsvpRowProps): ReactNode {
  const styles = useStyles();
  const { rsvp, unsentItem } = useRsvp(event);
  const answerPill = <Pill {...getRsvpPill(rsvp)} />;
  return (
    <View style={styles.row}>
      <View style={styles.checkbox}>
        <CheckboxRow
          title={formatEventDate(event.startsAt)}
          subtitle={
            unsentItem?.refusalMessage ??
            `Week ${event.weekNumber} · ${formatEventTime(event.startsAt)}`
          }
          trailing={unsentItem ? null : answerPill}
          value={isSelected}
          onChange={onChange}
        />
      </View>
      {unsentItem && (
        <View style={styles.unsent}>
          {answerPill}
          <OutboxStatus item={unsentItem} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  checkbox: { flex: 1 },
  unsent: {
    alignItems: 'flex-end',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingRight: cardPadding,
  },
}));
