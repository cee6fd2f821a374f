import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type Ref, useState } from 'react';
import { View } from 'react-native';

import { Button, Spinner } from '@/components';
import { createStyles, minTouchTarget } from '@/theme';
import { playSelectionHaptic } from '@/utils/haptics';

import type { Bubble } from './bubbles';
import { MessageBubble } from './MessageBubble';
import { MessageOptions, type MessageSelection } from './MessageOptions';
import type { HistoryLoader } from './useHistoryLoader';

/** Follows new messages only while the reader is within this fraction of a screen from the end. */
const scrollAnchoring = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

interface MessageListProps {
  bubbles: Bubble[];
  showsSenders: boolean;
  loader: HistoryLoader;
  ref: Ref<FlashListRef<Bubble>>;
}

export function MessageList({ bubbles, showsSenders, loader, ref }: MessageListProps): ReactNode {
  const styles = useStyles();
  const [selection, setSelection] = useState<MessageSelection | null>(null);
  const { hasOlderPage, isLoading, loadMore } = loader;
  // The oldest bubble's headings depend on the page before it. Losing them would shift the list.
  const listedBubbles = hasOlderPage && bubbles.length > 1 ? bubbles.slice(1) : bubbles;

  function openOptions(bubble: Bubble): void {
    playSelectionHaptic();
    setSelection({ bubble, sheet: 'options' });
  }

  // The button covers a failed request, and a start that was reached during another request.
  const olderPageControl = isLoading ? (
    <Spinner />
  ) : (
    <Button label="Show earlier messages" variant="text" compact onPress={loadMore} />
  );

  return (
    <>
      <FlashList
        ref={ref}
        data={listedBubbles}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => (
          <MessageBubble bubble={item} showsSenders={showsSenders} onOpenOptions={openOptions} />
        )}
        ListHeaderComponent={
          <View style={styles.olderPage}>{hasOlderPage && olderPageControl}</View>
        }
        onStartReached={hasOlderPage ? loadMore : undefined}
        onStartReachedThreshold={1}
        maintainVisibleContentPosition={scrollAnchoring}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      />
      {selection && <MessageOptions {...selection} onChange={setSelection} />}
    </>
  );
}

const useStyles = createStyles(() => ({
  olderPage: { minHeight: minTouchTarget, justifyContent: 'center' },
}));
