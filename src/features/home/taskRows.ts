import type { AnswerTask, ApprovalTask, EventHeader, HomeTasks, ScoreTask } from '@/api';
import type { ListRowProps } from '@/components';
import type { OutboxItem, ResultCommand } from '@/store/outbox/types';
import { formatEventShortDate } from '@/utils/eventTimes';
import { formatCount } from '@/utils/numbers';
import { preventScoreBreaks } from '@/utils/scores';

export type UnsentScore = OutboxItem<ResultCommand>;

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
    subtitle: `${describeEvent(event)}\nRejected: ${rejectReason}`,
    icon: 'alert-circle-outline',
    iconTone: 'error',
    path,
  };
}

function buildUnsentScoreRow({ command, refusalMessage }: UnsentScore): TaskRow {
  const path = `events/${command.eventId}`;
  if (refusalMessage === null) {
    return {
      title: 'Score pending',
      subtitle: 'We’ll send it once you’re connected',
      icon: 'time-outline',
      iconTone: 'warning',
      path,
    };
  }
  return {
    title: 'Score not sent',
    subtitle: preventScoreBreaks(refusalMessage),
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
    title: `Answer for ${formatCount(eventCount, 'week')}`,
    subtitle: `The rest of ${seriesName}`,
    icon: 'calendar-outline',
    path: `answer-ahead?seriesId=${seriesId}`,
  };
}

export function buildTaskRows(tasks: HomeTasks, unsentScores: UnsentScore[]): TaskRow[] {
  const enteredIds = unsentScores.map(({ command }) => command.request.assignmentId);
  const scoresToEnter = tasks.scoresToEnter.filter(
    (task) => !enteredIds.includes(task.assignmentId),
  );
  return [
    ...unsentScores.map(buildUnsentScoreRow),
    ...scoresToEnter.map(buildScoreRow),
    ...buildApprovalRows(tasks.resultsToApprove),
    ...tasks.eventsToAssign.map(buildAssignmentRow),
    ...(tasks.seriesToAnswer ? [buildAnswerRow(tasks.seriesToAnswer)] : []),
  ];
}
