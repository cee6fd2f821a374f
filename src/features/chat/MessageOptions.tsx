import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';

import { BottomSheet, ListCard, ListRow, Text, useToast } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { useOpenLink } from '@/hooks/useOpenLink';
import { reportMessage } from '@/store/chat/requests';
import { useAppDispatch } from '@/store/hooks';
import { BlockSheet } from '@/widgets/BlockSheet';
import { ReportSheet } from '@/widgets/ReportSheet';

import type { Bubble } from './bubbles';
import { splitLinks } from './links';

export interface MessageSelection {
  bubble: Bubble;
  /** Null once closed. `bubble` remains for the exit animation. */
  sheet: 'options' | 'report' | 'block' | null;
}

interface MessageOptionsProps extends MessageSelection {
  onChange: (selection: MessageSelection) => void;
}

/** The sheets behind a long press on a message. */
export function MessageOptions({ bubble, sheet, onChange }: MessageOptionsProps): ReactNode {
  const group = useGroup();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const openLink = useOpenLink();
  const receivedMessage = bubble.isMine ? undefined : bubble.message;
  // A screen reader treats a bubble as one element, so its links are repeated here.
  const urls = new Set(splitLinks(bubble.text).flatMap(({ url }) => url ?? []));
  const closeSheet = (): void => onChange({ bubble, sheet: null });

  async function copyText(): Promise<void> {
    closeSheet();
    await setStringAsync(bubble.text);
    showToast('Message copied');
  }

  return (
    <>
      <BottomSheet
        visible={sheet === 'options'}
        title={receivedMessage?.sender.displayName ?? 'Your message'}
        onClose={closeSheet}
      >
        <Text color="onSurfaceVariant" numberOfLines={3}>
          {bubble.text}
        </Text>
        <ListCard>
          <ListRow title="Copy" icon="copy-outline" showChevron={false} onPress={copyText} />
          {[...urls].map((url) => (
            <ListRow
              key={url}
              title="Open link"
              subtitle={url}
              subtitleLineCount={1}
              icon="open-outline"
              onPress={() => openLink(url)}
            />
          ))}
          {receivedMessage && (
            <ListRow
              title="Report"
              icon="flag-outline"
              iconTone="warning"
              onPress={() => onChange({ bubble, sheet: 'report' })}
            />
          )}
          {receivedMessage && (
            <ListRow
              title="Block sender"
              icon="ban-outline"
              destructive
              onPress={() => onChange({ bubble, sheet: 'block' })}
            />
          )}
        </ListCard>
      </BottomSheet>
      {receivedMessage && (
        <>
          <ReportSheet
            visible={sheet === 'report'}
            title="Report message"
            disclosure={`The captains of ${group.name} will see this one message, your name and your reason.`}
            sendReport={(reason) => dispatch(reportMessage(receivedMessage.id, reason))}
            onClose={closeSheet}
          />
          <BlockSheet
            member={receivedMessage.sender}
            visible={sheet === 'block'}
            onClose={closeSheet}
          />
        </>
      )}
    </>
  );
}
