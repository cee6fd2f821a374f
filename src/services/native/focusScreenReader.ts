import { AccessibilityInfo, type ViewInstance } from 'react-native';

export function focusScreenReader(view: ViewInstance): void {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
