import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { RosterMember, SentInvitation } from '@/api';
import { Avatar, ListCard, ListRow, Pill, Row, Text } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { createStyles, spacing } from '@/theme';
import { formatDateWithYear } from '@/utils/dates';
import { roleLabels } from '@/utils/labels';

import { MemberPills } from './MemberPills';
import { describeMemberKind } from './memberText';
import { SubSwitchRow } from './SubSwitchRow';

export type MemberAction =
  'rename' | 'invite' | 'merge' | 'editPoints' | 'changeRole' | 'remove' | 'leave';

interface MemberDetailsProps {
  member: RosterMember;
  /** The pending invitation of a guest. */
  invitation: SentInvitation | undefined;
  onAction: (action: MemberAction) => void;
  onClose: () => void;
}

export function MemberDetails({
  member,
  invitation,
  onAction,
  onClose,
}: MemberDetailsProps): ReactNode {
  const styles = useStyles();
  const group = useGroup();
  const canManage = group.myRole === 'captain';
  const isSelf = member.id === group.myMemberId;
  const hasAccount = member.kind === 'account';
  const demotionTitle = isSelf ? 'Step down as captain' : 'Remove as captain';
  const kindText = describeMemberKind(member, invitation);

  function openProfile(): void {
    onClose();
    router.push(`/groups/${group.id}/members/${member.id}`);
  }

  return (
    <>
      <Row gap="md">
        <Avatar name={member.displayName} size={56} />
        <View style={styles.summary}>
          {member.email !== null && (
            <Text selectable variant="bodySmall">
              {member.email}
            </Text>
          )}
          <Row wrap>
            {hasAccount && member.role === 'player' && <Pill label={roleLabels.player} />}
            <MemberPills member={member} />
            <Text variant="caption" color="onSurfaceVariant">
              Joined {formatDateWithYear(member.joinedAt)}
            </Text>
          </Row>
        </View>
      </Row>
      {kindText !== null && (
        <Text variant="bodySmall" color="onSurfaceVariant">
          {kindText}
        </Text>
      )}
      <ListCard>
        <ListRow icon="person-outline" title="View profile" onPress={openProfile} />
        {canManage && member.kind === 'guest' && (
          <ListRow
            icon="mail-outline"
            title={invitation ? 'Invite another address' : 'Invite by email'}
            onPress={() => onAction('invite')}
          />
        )}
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
          {hasAccount ? (
            <ListRow
              icon="shield-checkmark-outline"
              title={member.role === 'captain' ? demotionTitle : 'Make captain'}
              onPress={() => onAction('changeRole')}
            />
          ) : (
            <ListRow icon="create-outline" title="Rename" onPress={() => onAction('rename')} />
          )}
          {member.kind === 'guest' && (
            <ListRow
              icon="git-merge-outline"
              title="Merge with a member"
              onPress={() => onAction('merge')}
            />
          )}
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
