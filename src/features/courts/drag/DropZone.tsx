import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import type { BoardLocation } from '../board';
import { useDragState } from './DragContext';

interface DropZoneProps extends ViewProps {
  location: BoardLocation;
}

/** An area where a drag can start or end. */
export function DropZone({ location, ...viewProps }: DropZoneProps): ReactNode {
  const { layout } = useDragState();
  return (
    <View
      {...viewProps}
      collapsable={false}
      ref={(view) => (view ? layout.registerDropZone(view, location) : undefined)}
    />
  );
}
