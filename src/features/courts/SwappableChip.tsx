import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components';
import { createStyles, radii } from '@/theme';
import { playSelectionHaptic } from '@/utils/haptics';
import { MemberChip } from '@/widgets/MemberChip';

import { type BoardLocation, isSameLocation } from './board';
import { describeLocation } from './boardLabels';
import { useDragState } from './drag/DragContext';
import { DropZone } from './drag/DropZone';
import { useEditor } from './EditorContext';
import { getPlayerAt, isWithdrawn } from './editorSelectors';

/** The player or the open spot at `location`, to tap or to drag. */
export function SwappableChip({ location }: { location: BoardLocation }): ReactNode {
  const styles = useStyles();
  const { state, dispatch } = useEditor();
  const { source, target } = useDragState();
  const player = getPlayerAt(state, location);
  const isDragged = isSameLocation(source, location);

  function handlePress(): void {
    playSelectionHaptic();
    dispatch({ type: 'locationPressed', location });
  }

  return (
    <DropZone location={location}>
      <MemberChip
        player={player}
        description={describeLocation(location, state.draft.event.playType)}
        selected={isSameLocation(source ? target : state.selection, location)}
        dimmed={isDragged}
        onPress={isDragged ? undefined : handlePress}
      />
      {player && isWithdrawn(state, player) && (
        <View style={styles.badge}>
          <Icon name="alert" size={14} color="onError" />
        </View>
      )}
    </DropZone>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: -4,
    right: -2,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.error,
    pointerEvents: 'none',
  },
}));
