import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import type { HomeTasks } from '@/api';
import { ListCard, ListRow, SectionHeader } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { useAppSelector } from '@/store/hooks';
import { selectHasQueuedResult } from '@/store/outbox/results';

import { buildTaskRows } from './taskRows';

export function TaskSection({ tasks }: { tasks: HomeTasks }): ReactNode {
  const group = useGroup();
  const scoresToEnter = useAppSelector(
    (state) =>
      tasks.scoresToEnter.filter((task) => !selectHasQueuedResult(state, task.assignmentId)),
    shallowEqual,
  );
  const rows = buildTaskRows({ ...tasks, scoresToEnter });
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeader title="Needs you" icon="flash-outline" />
      <ListCard>
        {rows.map(({ path, ...row }) => (
          <ListRow key={path} {...row} onPress={() => router.push(`/groups/${group.id}/${path}`)} />
        ))}
      </ListCard>
    </>
  );
}
