import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { View, type ViewInstance } from 'react-native';

import { useRefreshControl } from '@/components';
import { createStyles, gutter, spacing } from '@/theme';

import type { BoardCourt } from './board';
import { CourtCard } from './CourtCard';
import { useDragState } from './drag/DragContext';
import { useEditor } from './EditorContext';

interface CourtListProps {
  header: ReactElement;
  onRefresh: () => unknown;
}

export function CourtList({ header, onRefresh }: CourtListProps): ReactNode {
  const styles = useStyles();
  const { board } = useEditor().state;
  const { layout, source } = useDragState();
  const refreshControl = useRefreshControl(onRefresh);
  const viewportRef = useRef<ViewInstance>(null);
  const listRef = useRef<FlashListRef<BoardCourt>>(null);
  const contentHeight = useRef(0);

  // Runs again for each drag, which then tracks the offset itself: scroll events lag behind it.
  useEffect(() => {
    const view = viewportRef.current;
    const list = listRef.current;
    if (!view || !list) return;
    let offset = list.getAbsoluteLastScrollOffset();
    layout.setViewport({
      view,
      scrollBy: (distance) => {
        const maxOffset = contentHeight.current - view.getBoundingClientRect().height;
        offset = Math.max(0, Math.min(maxOffset, offset + distance));
        list.scrollToOffset({ offset, animated: false });
      },
    });
    return () => layout.setViewport(null);
  }, [layout, source]);

  return (
    <View ref={viewportRef} testID="court-list" style={styles.viewport}>
      <FlashList
        ref={listRef}
        data={board}
        keyExtractor={(court) => String(court.courtNumber)}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <CourtCard court={item} />
          </View>
        )}
        ListHeaderComponent={header}
        scrollEnabled={source === null}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        onContentSizeChange={(_width, height) => {
          contentHeight.current = height;
        }}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const useStyles = createStyles(() => ({
  viewport: { flex: 1 },
  content: { paddingHorizontal: gutter, paddingVertical: spacing.md },
  item: { paddingTop: spacing.md },
}));
