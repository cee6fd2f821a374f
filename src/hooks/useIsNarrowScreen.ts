import { useWindowDimensions } from 'react-native';

const minRegularWidth = 360;

/** Whether a line holds less text than on a regular phone, by screen width or by font scale. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minRegularWidth;
}
