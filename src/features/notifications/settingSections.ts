import type { NotificationSettings } from '@/api';
import type { IconName } from '@/components';

export interface Setting {
  name: NotificationSettings['disabledNames'][number];
  icon: IconName;
  title: string;
  subtitle: string;
}

export const settingSections: { label: string; settings: Setting[] }[] = [
  {
    label: 'Events',
    settings: [
      {
        name: 'invitations',
        icon: 'mail-open-outline',
        title: 'Invitations',
        subtitle: 'When it’s time to answer',
      },
      {
        name: 'reminders',
        icon: 'alarm-outline',
        title: 'Reminders',
        subtitle: 'If you haven’t answered yet',
      },
      {
        name: 'lastCalls',
        icon: 'megaphone-outline',
        title: 'Last calls',
        subtitle: 'When players are needed',
      },
      {
        name: 'scheduleChanges',
        icon: 'calendar-outline',
        title: 'Schedule changes',
        subtitle: 'Moved or cancelled events',
      },
      {
        name: 'courts',
        icon: 'tennisball-outline',
        title: 'Courts and spots',
        subtitle: 'Your court and the waitlist',
      },
    ],
  },
  {
    label: 'Groups',
    settings: [
      {
        name: 'results',
        icon: 'trophy-outline',
        title: 'Results',
        subtitle: 'Approved or rejected scores',
      },
      {
        name: 'chat',
        icon: 'chatbubbles-outline',
        title: 'Chat',
        subtitle: 'Group and direct messages',
      },
      {
        name: 'captainTasks',
        icon: 'shield-checkmark-outline',
        title: 'Captain’s to-dos',
        subtitle: 'Drop-outs, approvals and reports',
      },
    ],
  },
  {
    label: 'Email',
    settings: [
      {
        name: 'email',
        icon: 'mail-outline',
        title: 'Email me instead',
        subtitle: 'When we can’t notify your phone. Chat is never emailed.',
      },
    ],
  },
];
