import { type ReactNode, useState } from 'react';

import { BottomSheet, Button, Pill, Text, Touchable } from '@/components';
import { useAppDispatch } from '@/store/hooks';
import { itemDiscarded, itemRetried } from '@/store/outbox/slice';
import type { OutboxItem } from '@/store/outbox/types';
import { radii, spacing } from '@/theme';
import { preventScoreBreaks } from '@/utils/scores';

interface OutboxStatusProps {
  item: OutboxItem;
}

/** The "Pending" or "Not sent" badge of `item`. A tap shows the reason, with Retry and Discard. */
export function OutboxStatus({ item }: OutboxStatusProps): ReactNode {
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const isRefused = item.status === 'refused';
  const label = isRefused ? 'Not sent' : 'Pending';

  function retryItem(): void {
    setIsOpen(false);
    dispatch(itemRetried(item));
  }

  return (
    <>
      <Touchable
        role="button"
        aria-label={label}
        hitSlop={spacing.md}
        style={{ borderRadius: radii.pill }}
        onPress={() => setIsOpen(true)}
      >
        <Pill
          label={label}
          tone={isRefused ? 'error' : 'warning'}
          icon={isRefused ? 'refresh' : 'time-outline'}
        />
      </Touchable>
      <BottomSheet
        visible={isOpen}
        title={isRefused ? 'Not sent' : 'Waiting to send'}
        onClose={() => setIsOpen(false)}
        footer={
          <>
            {isRefused ? (
              <Button label="Retry" onPress={retryItem} />
            ) : (
              <Button label="Got it" onPress={() => setIsOpen(false)} />
            )}
            <Button
              label="Discard"
              variant="dangerTonal"
              disabled={item.status === 'sending'}
              onPress={() => dispatch(itemDiscarded(item.id))}
            />
          </>
        }
      >
        <Text color="onSurfaceVariant">
          {item.refusalMessage
            ? preventScoreBreaks(item.refusalMessage)
            : 'This is saved on your phone. We’ll send it as soon as the connection is back.'}
        </Text>
      </BottomSheet>
    </>
  );
}
