import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Attendee, EventDetail } from '@/api';
import { Avatar, Button, Row, Text } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { useRsvp } from '@/hooks/useRsvp';
import { cardPadding, createStyles, spacing } from '@/theme';
import { formatMemberName } from '@/utils/labels';
import { OutboxStatus } from '@/widgets/OutboxStatus';

import { describePosition } from './attendeeText';

interface MemberAnswerRowProps {
  event: EventDetail;
  attendee: Attendee;
  /** Called instead of answering Out for a member on a court. `release` sends that answer. */
  onRequestRelease: (release: () => void) => void;
}

export function MemberAnswerRow({
  event,
  attendee,
  onRequestRelease,
}: MemberAnswerRowProps): ReactNode {
  const styles = useStyles();
  const { id, displayName, isSub } = attendee;
  const isSelf = id === useGroup().myMemberId;
  const { rsvp, unsentItem, sendAnswer } = useRsvp(event, isSelf ? undefined : attendee);
  const caption = describePosition(rsvp) ?? (isSub ? 'Sub' : null);

  function requestOut(): void {
    if (rsvp.courtNumber === null) sendAnswer('out');
    else onRequestRelease(() => sendAnswer('out'));
  }

  return (
    <Row style={styles.row}>
      <Avatar name={displayName} size={32} />
      <View style={styles.text}>
        <Text weight="semibold" numberOfLines={2}>
          {formatMemberName(displayName, isSelf)}
        </Text>
        {unsentItem && <OutboxStatus key={unsentItem.id} item={unsentItem} />}
        {!unsentItem && caption ? (
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
            {caption}
          </Text>
        ) : null}
      </View>
      <Button
        label="In"
        aria-label={`${displayName} is in`}
        variant={rsvp.answer === 'in' ? 'primary' : 'neutral'}
        selected={rsvp.answer === 'in'}
        compact
        style={styles.button}
        onPress={() => sendAnswer('in')}
      />
      <Button
        label="Out"
        aria-label={`${displayName} is out`}
        variant={rsvp.answer === 'out' ? 'danger' : 'neutral'}
        selected={rsvp.answer === 'out'}
        compact
        style={styles.button}
        onPress={requestOut}
      />
    </Row>
  );
}

const useStyles = createStyles(() => ({
  // Tall enough for a caption or a badge, so that an answer does not move the rows below it.
  row: { minHeight: 64, paddingHorizontal: cardPadding, paddingVertical: spacing.xs },
  text: { flex: 1, gap: 1 },
  button: { minWidth: 50 },
}));
