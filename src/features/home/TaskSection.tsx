import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import type { HomeTasks, ScoreTask } from '@/api';
import { ListCard, ListRow, SectionHeader } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { useAppSelector } from '@/store/hooks';
import { selectResultItem } from '@/store/outbox/results';
import type { RootState } from '@/store/types';

import { buildTaskRows } from './taskRows';

function selectHasQueuedScore(state: RootState, { assignmentId }: ScoreTask): boolean {
  const item = selectResultItem(state, assignmentId);
  return item !== undefined && item.status !== 'refused';
}

export function TaskSection({ tasks }: { tasks: HomeTasks }): ReactNode {
  const group = useGroup();
  const scoresToEnter = useAppSelector(
    (state) => tasks.scoresToEnter.filter((task) => !selectHasQueuedScore(state, task)),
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
