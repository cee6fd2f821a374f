import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { RosterMember } from '@/api';
import { Avatar, ListCard, ListRow, Pill, Row, Text } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { createStyles, spacing } from '@/theme';
import { formatDateWithYear } from '@/utils/dates';
import { roleLabels } from '@/utils/labels';

import { MemberPills } from './MemberPills';
import { SubSwitchRow } from './SubSwitchRow';

export type MemberAction = 'editPoints' | 'changeRole' | 'remove' | 'leave';

interface MemberDetailsProps {
  member: RosterMember;
  onAction: (action: MemberAction) => void;
  onClose: () => void;
}

export function MemberDetails({ member, onAction, onClose }: MemberDetailsProps): ReactNode {
  const styles = useStyles();
  const group = useGroup();
  const canManage = group.myRole === 'captain';
  const isSelf = member.id === group.myMemberId;

  function openRecord(): void {
    onClose();
    router.push(`/groups/${group.id}/members/${member.id}`);
  }

  return (
    <>
      <Row gap="md">
        <Avatar id={member.id} name={member.displayName} size={56} />
        <View style={styles.summary}>
          {member.email !== null && (
            <Text selectable variant="bodySmall">
              {member.email}
            </Text>
          )}
          <Row wrap>
            {member.role === 'player' && <Pill label={roleLabels.player} />}
            <MemberPills member={member} />
            <Text variant="caption" color="onSurfaceVariant">
              Joined {formatDateWithYear(member.joinedAt)}
            </Text>
          </Row>
        </View>
      </Row>
      <ListCard>
        <ListRow icon="stats-chart-outline" title="View record" onPress={openRecord} />
      </ListCard>
      {canManage && (
        <ListCard>
          <SubSwitchRow member={member} />
          <ListRow
            icon="podium-outline"
            title="Ranking points"
            trailing={<Text color="onSurfaceVariant">{member.rankingPoints}</Text>}
            onPress={() => onAction('editPoints')}
          />
          <ListRow
            icon="shield-checkmark-outline"
            title={member.role === 'captain' ? 'Remove captain role' : 'Make captain'}
            onPress={() => onAction('changeRole')}
          />
        </ListCard>
      )}
      {(canManage || isSelf) && (
        <ListCard>
          <ListRow
            icon={isSelf ? 'exit-outline' : 'person-remove-outline'}
            title={isSelf ? 'Leave group' : 'Remove from group'}
            destructive
            onPress={() => onAction(isSelf ? 'leave' : 'remove')}
          />
        </ListCard>
      )}
    </>
  );
}

const useStyles = createStyles(() => ({
  summary: { flex: 1, gap: spacing.xs },
}));
