import { useLocalSearchParams } from 'expo-router';

/** Returns the numeric route parameter `name`, such as `eventId`. */
export function useIdParam(name: `${string}Id`): number {
  return Number(useLocalSearchParams()[name]);
}
