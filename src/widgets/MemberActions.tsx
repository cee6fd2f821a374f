import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { type MemberSummary, useReportMemberMutation } from '@/api';
import { Button, ListCard, ListRow, Row } from '@/components';
import { useDirectThread } from '@/hooks/useDirectThread';
import { useGroup } from '@/hooks/useGroup';
import { selectThreadList } from '@/store/chat/selectors';
import { useAppSelector } from '@/store/hooks';

import { BlockSheet } from './BlockSheet';
import { ReportSheet } from './ReportSheet';

/** Message, Report and Block for the profile of `member`. Empty on the user's own profile. */
export function MemberActions({ member }: { member: MemberSummary }): ReactNode {
  const group = useGroup();
  const [openSheet, setOpenSheet] = useState<'report' | 'block' | null>(null);
  const [reportMember] = useReportMemberMutation();
  const { openThread, pendingMemberId } = useDirectThread((path) => router.navigate(path));
  const isBlocked = useAppSelector((state) =>
    selectThreadList(state, group.id)?.blockedMemberIds.includes(member.id),
  );
  if (member.id === group.myMemberId) return null;

  return (
    <>
      {isBlocked && (
        <ListCard>
          <ListRow
            title="Blocked"
            subtitle="Unblock to message each other again"
            icon="ban-outline"
            iconTone="neutral"
            onPress={() => router.push('/settings/blocked')}
          />
        </ListCard>
      )}
      <Row wrap>
        {!isBlocked && (
          <Button
            label="Message"
            icon="chatbubble-outline"
            variant="tonal"
            compact
            loading={pendingMemberId === member.id}
            style={{ flexGrow: 4 }}
            onPress={() => openThread(member.id)}
          />
        )}
        <Button
          label="Report"
          variant="neutral"
          compact
          style={{ flexGrow: 1 }}
          onPress={() => setOpenSheet('report')}
        />
        {!isBlocked && (
          <Button
            label="Block"
            variant="neutral"
            compact
            style={{ flexGrow: 1 }}
            onPress={() => setOpenSheet('block')}
          />
        )}
      </Row>
      <ReportSheet
        visible={openSheet === 'report'}
        title={`Report ${member.displayName}`}
        disclosure={`The captains of ${group.name} will see your name and your reason.`}
        sendReport={(reason) =>
          reportMember({ memberId: member.id, reportRequest: { reason } }).unwrap()
        }
        onClose={() => setOpenSheet(null)}
      />
      <BlockSheet
        member={member}
        visible={openSheet === 'block'}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
