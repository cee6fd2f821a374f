import { type PropsWithChildren, type ReactNode, useRef } from 'react';
import { View, type ViewInstance } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createStyles, shadows } from '@/theme';
import { MemberChip } from '@/widgets/MemberChip';

import { useEditor } from '../EditorContext';
import { getPlayerAt } from '../editorSelectors';
import { DragContext } from './DragContext';
import { useDragGesture } from './useDragGesture';

const chipWidth = 132;
/** Keeps the floating chip visible above the finger. */
const chipOffsetY = 48;

/** Lets the player of one `DropZone` inside it be dragged to another. */
export function DragArea({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const areaRef = useRef<ViewInstance>(null);
  const { gesture, pointer, dragState } = useDragGesture(areaRef);
  const draggedPlayer = getPlayerAt(useEditor().state, dragState.source);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointer.get().x - chipWidth / 2 },
      { translateY: pointer.get().y - chipOffsetY },
      { rotate: '-4deg' },
    ],
  }));

  return (
    <DragContext value={dragState}>
      <GestureDetector gesture={gesture}>
        <View ref={areaRef} collapsable={false} style={styles.area}>
          {children}
          <Animated.View aria-hidden style={[styles.overlay, positionStyle]}>
            {draggedPlayer && (
              <View testID="dragged-player">
                <MemberChip player={draggedPlayer} style={styles.chip} />
              </View>
            )}
          </Animated.View>
        </View>
      </GestureDetector>
    </DragContext>
  );
}

const useStyles = createStyles(() => ({
  area: { flex: 1 },
  overlay: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  chip: { width: chipWidth, boxShadow: shadows.floating },
}));
