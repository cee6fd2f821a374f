import type { ReactNode } from 'react';

import { Button, Row } from '@/components';

import { type BoardLocation, getMemberId, isSameLocation } from './board';
import { useDragState } from './drag/DragContext';
import { DropZone } from './drag/DropZone';
import { useEditor } from './EditorContext';

const offCourt: BoardLocation = { type: 'tray', memberId: null };

/** Replaces the publish button while the chip at `location` is selected or dragged. */
export function SelectionBar({ location }: { location: BoardLocation }): ReactNode {
  const { state, dispatch } = useEditor();
  const { target } = useDragState();
  const isOnCourt = location.type === 'slot' && getMemberId(state.board, location) !== null;
  return (
    <Row>
      <Button
        label="Cancel"
        variant="neutral"
        onPress={() => dispatch({ type: 'selectionCleared' })}
        style={{ flexGrow: 1 }}
      />
      {isOnCourt && (
        <DropZone location={offCourt} style={{ flexGrow: 3, flexShrink: 1 }}>
          <Button
            label="Take off court"
            icon="remove-circle-outline"
            variant={isSameLocation(target, offCourt) ? 'danger' : 'dangerTonal'}
            onPress={() => dispatch({ type: 'locationPressed', location: offCourt })}
          />
        </DropZone>
      )}
    </Row>
  );
}
