import { type RefObject, useEffect, useRef } from 'react';
import type { ViewInstance } from 'react-native';

import { useServices } from '@/services';
import { durationsMs } from '@/theme';

/** Returns the ref of a view that takes the screen reader's focus when it becomes visible. */
export function useScreenReaderFocus(isVisible: boolean): RefObject<ViewInstance | null> {
  const { focusScreenReader } = useServices();
  const viewRef = useRef<ViewInstance>(null);

  useEffect(() => {
    if (!isVisible) return;
    // A view cannot take the focus while its entry animation keeps it off screen.
    const timer = setTimeout(() => {
      if (viewRef.current) focusScreenReader(viewRef.current);
    }, durationsMs.standard);
    return () => clearTimeout(timer);
  }, [focusScreenReader, isVisible]);

  return viewRef;
}
