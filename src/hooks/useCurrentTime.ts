import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const updateIntervalMs = 30_000;

/** Returns the milliseconds since the epoch, updated periodically and on return to the foreground. */
export function useCurrentTime(): number {
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    const updateTime = (): void => setCurrentTime(Date.now());
    const timer = setInterval(updateTime, updateIntervalMs);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  return currentTime;
}
