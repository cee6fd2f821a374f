import type { ReactNode } from 'react';

import { useAnnouncement } from '../accessibility/useAnnouncement';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  /** The cause, in the user's words. */
  message: string;
  onRetry: () => void;
  retrying?: boolean;
}

export function ErrorState({
  title = 'We couldn’t load this',
  message,
  onRetry,
  retrying,
}: ErrorStateProps): ReactNode {
  useAnnouncement(message);
  return (
    <EmptyState
      icon="alert-circle-outline"
      iconTone="error"
      title={title}
      message={message}
      action={{ label: 'Retry', onPress: onRetry, loading: retrying }}
    />
  );
}
