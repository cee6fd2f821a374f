import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import { constraints } from '@/api';
import { IconButton, Row, Text, useInputStyles, useThemedInputProps } from '@/components';
import type { ThreadKey } from '@/store/chat/history';
import { draftChanged, selectHistory } from '@/store/chat/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { commandQueued } from '@/store/outbox/slice';
import { createStyles, radii, spacing, typeScale } from '@/theme';
import { formatCount } from '@/utils/numbers';

const { maxLength } = constraints.SendMessageRequest.text;

interface ComposerProps extends ThreadKey {
  onSend: () => void;
}

export function Composer({ groupId, threadId, onSend }: ComposerProps): ReactNode {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const themedProps = useThemedInputProps();
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => selectHistory(state, threadId)?.draft ?? '');
  const text = draft.trim();
  // The server counts code points. The input's `maxLength` would count an emoji twice.
  const excessLength = [...text].length - maxLength;

  function changeDraft(nextDraft: string): void {
    dispatch(draftChanged({ groupId, threadId, draft: nextDraft }));
  }

  function queueMessage(): void {
    dispatch(commandQueued({ kind: 'message', groupId, threadId, text }));
    changeDraft('');
    onSend();
  }

  return (
    <>
      {excessLength > 0 && (
        <Text role="alert" variant="caption" color="error">
          {`This message is ${formatCount(excessLength, 'character')} over the limit of ${maxLength}.`}
        </Text>
      )}
      <Row style={styles.row}>
        <TextInput
          {...themedProps}
          aria-label="Message"
          placeholder="Message"
          multiline
          rows={draft === '' ? 1 : undefined}
          value={draft}
          onChangeText={changeDraft}
          style={[inputStyles.input, styles.input]}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          color="onPrimary"
          background="primary"
          disabled={text === '' || excessLength > 0}
          onPress={queueMessage}
        />
      </Row>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { alignItems: 'flex-end' },
  input: {
    maxHeight: 136,
    paddingHorizontal: spacing.lg,
    lineHeight: typeScale.body.lineHeight,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceVariant,
  },
}));
