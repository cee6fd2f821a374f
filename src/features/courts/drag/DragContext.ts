import { createContext, use } from 'react';

import type { BoardLocation } from '../board';
import type { DragLayout } from './DragLayout';

export interface DragState {
  layout: DragLayout;
  source: BoardLocation | null;
  /** The drop zone under the pointer. */
  target: BoardLocation | null;
}

export const DragContext = createContext<DragState | null>(null);

export function useDragState(): DragState {
  const dragState = use(DragContext);
  if (!dragState) throw new Error('useDragState requires a DragArea ancestor');
  return dragState;
}
