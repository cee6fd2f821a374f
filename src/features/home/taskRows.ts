import type { AnswerTask, ApprovalTask, EventHeader, HomeTasks, ScoreTask } from '@/api';
import type { ListRowProps } from '@/components';
import { formatEventShortDate } from '@/utils/eventTimes';
import { formatCount } from '@/utils/numbers';

interface TaskRow extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'iconTone'> {
  /** Relative to the group's route. */
  path: string;
}

function describeEvent({ seriesName, startsAt }: EventHeader): string {
  return `${seriesName} · ${formatEventShortDate(startsAt)}`;
}

function buildScoreRow({ event, assignmentId, rejectReason }: ScoreTask): TaskRow {
  const path = `events/${event.id}/score/${assignmentId}`;
  if (rejectReason === null) {
    return {
      title: 'Enter your score',
      subtitle: describeEvent(event),
      icon: 'create-outline',
      path,
    };
  }
  return {
    title: 'Resubmit your score',
    subtitle: `${describeEvent(event)} · Rejected: ${rejectReason}`,
    icon: 'alert-circle-outline',
    iconTone: 'error',
    path,
  };
}

function buildApprovalRows(tasks: ApprovalTask[]): TaskRow[] {
  const [firstTask] = tasks;
  if (!firstTask) return [];
  const resultCount = tasks.reduce((sum, task) => sum + task.resultCount, 0);
  return [
    {
      title: `Approve ${formatCount(resultCount, 'result')}`,
      subtitle: tasks.length === 1 ? describeEvent(firstTask.event) : `From ${tasks.length} events`,
      icon: 'checkmark-done',
      iconTone: 'warning',
      path: 'results',
    },
  ];
}

function buildAssignmentRow(event: EventHeader): TaskRow {
  return {
    title: 'Assign courts',
    subtitle: describeEvent(event),
    icon: 'grid-outline',
    path: `events/${event.id}/courts`,
  };
}

function buildAnswerRow({ seriesId, seriesName, eventCount }: AnswerTask): TaskRow {
  return {
    title: `Answer for ${formatCount(eventCount, 'more week')}`,
    subtitle: `One tap for the rest of ${seriesName}`,
    icon: 'calendar-outline',
    path: `answer-ahead?seriesId=${seriesId}`,
  };
}

export function buildTaskRows(tasks: HomeTasks): TaskRow[] {
  return [
    ...tasks.scoresToEnter.map(buildScoreRow),
    ...buildApprovalRows(tasks.resultsToApprove),
    ...tasks.eventsToAssign.map(buildAssignmentRow),
    ...(tasks.seriesToAnswer ? [buildAnswerRow(tasks.seriesToAnswer)] : []),
  ];
}
