import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components';
import { gutter, spacing } from '@/theme';

import { useEditor } from './EditorContext';

export function ConflictBanner(): ReactNode {
  const { state, dispatch } = useEditor();
  if (!state.hasConflict) return null;
  return (
    <View style={{ paddingHorizontal: gutter, paddingTop: spacing.sm }}>
      <Banner
        tone="error"
        message="The courts changed while you were editing. These are the latest."
        action={{ label: 'Use mine', onPress: () => dispatch({ type: 'editUndone' }) }}
      />
    </View>
  );
}
