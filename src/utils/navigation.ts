import { router } from 'expo-router';

/** A screen opened from a link or a notification has no history, so it falls back to the root. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Makes `path` the only screen in the history. */
export function resetHistory(path: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(path);
}

export function openGroup(groupId: number): void {
  resetHistory(`/groups/${groupId}`);
}
