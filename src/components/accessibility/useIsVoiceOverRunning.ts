import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

export function useIsVoiceOverRunning(): boolean {
  const [isRunning, setIsRunning] = useState(false);

  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    void AccessibilityInfo.isScreenReaderEnabled().then((isEnabled) => {
      if (isEnabled) setIsRunning(true);
    });
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsRunning);
    return () => subscription.remove();
  }, []);

  return isRunning;
}
