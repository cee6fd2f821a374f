import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';

import type { EventDetail } from '@/api';
import { ConfirmSheet, ListCardItem } from '@/components';
import { createStyles, gutter } from '@/theme';

import { AnswerCounts } from './AnswerCounts';
import { MemberAnswerRow } from './MemberAnswerRow';

interface ReleaseRequest {
  displayName: string;
  release: () => void;
}

/** A captain's In and Out buttons for every member. Sorted by name, so that no tap moves a row. */
export function MemberAnswerList({ event }: { event: EventDetail }): ReactNode {
  const styles = useStyles();
  const [releaseRequest, setReleaseRequest] = useState<ReleaseRequest | null>(null);
  const attendees = [...event.attendees].sort(
    (a, b) => a.displayName.localeCompare(b.displayName) || a.id - b.id,
  );

  function confirmRelease(): void {
    releaseRequest?.release();
    setReleaseRequest(null);
  }

  return (
    <>
      <FlashList
        data={attendees}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === attendees.length - 1}>
            <MemberAnswerRow
              event={event}
              attendee={item}
              onRequestRelease={(release) =>
                setReleaseRequest({ displayName: item.displayName, release })
              }
            />
          </ListCardItem>
        )}
        ListHeaderComponent={<AnswerCounts event={event} />}
        contentContainerStyle={styles.content}
      />
      <ConfirmSheet
        visible={releaseRequest !== null}
        title="Give up this spot?"
        message={`${releaseRequest?.displayName ?? 'This player'} already has a court. The spot goes to whoever is next in line.`}
        confirmLabel="Mark as Out"
        cancelLabel="Keep the spot"
        destructive
        onConfirm={confirmRelease}
        onClose={() => setReleaseRequest(null)}
      />
    </>
  );
}

const useStyles = createStyles(() => ({
  content: { paddingHorizontal: gutter, paddingBottom: gutter },
}));
