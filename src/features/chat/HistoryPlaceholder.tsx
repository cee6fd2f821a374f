import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { getErrorMessage, type ThreadResponse } from '@/api';
import { EmptyState, ErrorState, Skeleton } from '@/components';
import { createStyles, gutter, radii, spacing } from '@/theme';

import type { HistoryLoader } from './useHistoryLoader';

export function HistorySkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label="Loading" style={styles.skeleton}>
      <Skeleton width="70%" height={76} radius={radii.hero} />
      <View style={styles.mine}>
        <Skeleton width="50%" height={40} radius={radii.hero} />
      </View>
      <Skeleton width="60%" height={58} radius={radii.hero} />
      <Skeleton width="75%" height={76} radius={radii.hero} />
    </View>
  );
}

interface HistoryPlaceholderProps {
  thread: ThreadResponse;
  loader: HistoryLoader;
}

function HistoryStatus({ thread, loader }: HistoryPlaceholderProps): ReactNode {
  if (loader.hasLoaded || !thread.lastMessage) {
    const message = thread.otherMember
      ? `This conversation is between you and ${thread.otherMember.displayName}.`
      : 'Say hello. Everyone in the group will see it.';
    return <EmptyState icon="chatbubbles-outline" title="No messages yet" message={message} />;
  }
  if (!loader.error) return <HistorySkeleton />;
  return <ErrorState message={getErrorMessage(loader.error)} onRetry={loader.loadMore} />;
}

/** The empty, loading and error states of a thread that has nothing to list. */
export function HistoryPlaceholder(props: HistoryPlaceholderProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <HistoryStatus {...props} />
    </ScrollView>
  );
}

const useStyles = createStyles(() => ({
  content: { flexGrow: 1, padding: gutter },
  skeleton: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.md },
  mine: { alignItems: 'flex-end' },
}));
