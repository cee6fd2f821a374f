import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { AnswerTask, HomeTasks, NextEvent } from '@/api';
import { ListCard, ListRow, SectionHeader } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { useAppSelector } from '@/store/hooks';
import { selectRsvpItem } from '@/store/outbox/rsvps';
import { selectOutboxItems } from '@/store/outbox/slice';

import { buildTaskRows, type UnsentScore } from './taskRows';

/** The server's `eventCount` excludes `nextEvent`, which Advance RSVP also preselects. */
function useAnswerTask(task: AnswerTask | null, nextEvent: NextEvent | null): AnswerTask | null {
  const isUnanswered = useAppSelector(
    (state) => nextEvent?.myRsvp.answer === 'none' && !selectRsvpItem(state, nextEvent.id),
  );
  if (!task || !isUnanswered || nextEvent?.seriesId !== task.seriesId) return task;
  return { ...task, eventCount: task.eventCount + 1 };
}

interface TaskSectionProps {
  tasks: HomeTasks;
  nextEvent: NextEvent | null;
  /** The assignment whose score has a section of its own. */
  currentCourtId: number | undefined;
}

export function TaskSection({ tasks, nextEvent, currentCourtId }: TaskSectionProps): ReactNode {
  const group = useGroup();
  const seriesToAnswer = useAnswerTask(tasks.seriesToAnswer, nextEvent);
  const scoresToEnter = tasks.scoresToEnter.filter((task) => task.assignmentId !== currentCourtId);
  const unsentScores = useAppSelector(selectOutboxItems)
    .filter((item): item is UnsentScore => item.command.kind === 'result')
    .filter(
      ({ command }) =>
        command.groupId === group.id && command.request.assignmentId !== currentCourtId,
    );
  const rows = buildTaskRows({ ...tasks, scoresToEnter, seriesToAnswer }, unsentScores);
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeader title="Needs you" icon="flash-outline" />
      <ListCard>
        {rows.map(({ path, ...row }, index) => (
          <ListRow
            key={index}
            {...row}
            onPress={() => router.push(`/groups/${group.id}/${path}`)}
          />
        ))}
      </ListCard>
    </>
  );
}
