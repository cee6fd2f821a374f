import type { ImportPreviewItem, ImportStatus } from '@/api';

export type PreviewRow =
  | { type: 'heading'; title: string; description: string }
  | { type: 'item'; item: ImportPreviewItem; itemIndex: number; isFirst: boolean; isLast: boolean };

// Unreadable rows come first, so that a long list cannot hide them.
const sections: { status: ImportStatus; title: string; description: string }[] = [
  {
    status: 'unreadable',
    title: 'Left out',
    description: 'Go back to correct these, or carry on without them.',
  },
  {
    status: 'invite',
    title: 'Invite by email',
    description: 'They join once they accept, with or without the app.',
  },
  {
    status: 'guest',
    title: 'Add as guests',
    description: 'They join right away, and you mark them In or Out.',
  },
  {
    status: 'alreadyMember',
    title: 'Already in the group',
    description: 'For someone else with the same name, add an initial.',
  },
  {
    status: 'alreadyInvited',
    title: 'Already invited',
    description: 'You can resend an invitation from the roster.',
  },
];

export function isImportable({ status }: ImportPreviewItem): boolean {
  return status === 'invite' || status === 'guest';
}

export function listImportableIndexes(items: ImportPreviewItem[]): number[] {
  return items.flatMap((item, index) => (isImportable(item) ? [index] : []));
}

/** Groups `items` by status, each group below a heading. */
export function buildPreviewRows(items: ImportPreviewItem[]): PreviewRow[] {
  return sections.flatMap(({ status, title, description }): PreviewRow[] => {
    const entries = [...items.entries()].filter(([, item]) => item.status === status);
    if (entries.length === 0) return [];
    return [
      { type: 'heading', title: `${title} · ${entries.length}`, description },
      ...entries.map(([itemIndex, item], index) => ({
        type: 'item' as const,
        item,
        itemIndex,
        isFirst: index === 0,
        isLast: index === entries.length - 1,
      })),
    ];
  });
}
