import { type RefObject, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, type ViewInstance } from 'react-native';

import { durationsMs } from '@/theme';

/** Returns the ref of a view that takes the screen reader's focus when it becomes visible. */
export function useScreenReaderFocus(isVisible: boolean): RefObject<ViewInstance | null> {
  const viewRef = useRef<ViewInstance>(null);

  useEffect(() => {
    if (!isVisible || Platform.OS === 'web') return;
    // A view cannot take the focus while its entry animation keeps it off screen.
    const timer = setTimeout(() => {
      if (viewRef.current) AccessibilityInfo.sendAccessibilityEvent(viewRef.current, 'focus');
    }, durationsMs.standard);
    return () => clearTimeout(timer);
  }, [isVisible]);

  return viewRef;
}
