import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionLabel, Text } from '@/components';
import { createStyles, gutter, maxFontScale, spacing } from '@/theme';

import { describeTrayPlayer } from './boardLabels';
import { useDragState } from './drag/DragContext';
import { useEditor } from './EditorContext';
import { listTrayPlayers } from './editorSelectors';
import { SwappableChip } from './SwappableChip';

/** The unassigned and waitlisted players. */
export function PlayerTray(): ReactNode {
  const styles = useStyles();
  const players = listTrayPlayers(useEditor().state);
  const { source } = useDragState();
  if (players.length === 0) return null;

  return (
    <View role="group" aria-label="Off court" style={styles.tray}>
      <SectionLabel style={styles.label}>Off court · {players.length}</SectionLabel>
      <FlashList
        horizontal
        data={players}
        keyExtractor={(player) => String(player.id)}
        scrollEnabled={source === null}
        showsHorizontalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <SwappableChip location={{ type: 'tray', memberId: item.id }} />
            <Text
              variant="caption"
              color="onSurfaceVariant"
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScale.compact}
            >
              {describeTrayPlayer(item)}
            </Text>
          </View>
        )}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tray: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surfaceVariant,
  },
  label: { paddingHorizontal: gutter },
  content: { paddingHorizontal: gutter - 6 },
  item: { minWidth: 116, maxWidth: 220, gap: spacing.xs, padding: 6 },
}));
