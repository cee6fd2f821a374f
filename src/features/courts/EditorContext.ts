import { createContext, type Dispatch, use } from 'react';

import type { EditorAction, EditorState } from './editorState';

export interface Editor {
  state: EditorState;
  dispatch: Dispatch<EditorAction>;
}

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = use(EditorContext);
  if (!editor) throw new Error('useEditor requires a CourtEditor ancestor');
  return editor;
}
