import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

/** Feedback is optional: a device without a haptic engine must not fail the user's action. */
function ignoreFailure(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export function playSuccessHaptic(): void {
  ignoreFailure(notificationAsync(NotificationFeedbackType.Success));
}

export function playErrorHaptic(): void {
  ignoreFailure(notificationAsync(NotificationFeedbackType.Error));
}

export function playSelectionHaptic(): void {
  ignoreFailure(selectionAsync());
}
