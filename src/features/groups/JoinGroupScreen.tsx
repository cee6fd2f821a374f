import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { type JoinGroupRequest, useJoinGroupMutation } from '@/api';
import { CodeField, codeLength, FormScreen, IconTile, Text } from '@/components';
import { useApiForm } from '@/hooks/useApiForm';
import { useAppDispatch } from '@/store/hooks';
import { inviteCodeShown } from '@/store/inviteLink';
import { createStyles, spacing } from '@/theme';
import { openGroup } from '@/utils/navigation';
import { AppHeader } from '@/widgets/AppHeader';
import { FormField } from '@/widgets/FormField';
import { SubmitButton } from '@/widgets/SubmitButton';

const schema = z.object({
  code: z.string().length(codeLength, `Enter all ${codeLength} characters.`),
});

export function JoinGroupScreen(): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { code: linkedCode = '' } = useLocalSearchParams<{ code?: string }>();
  const [joinGroup] = useJoinGroupMutation();
  const form = useApiForm({ schema, defaultValues: { code: linkedCode }, onSubmit: submitCode });

  useEffect(() => {
    dispatch(inviteCodeShown());
  }, [dispatch]);

  async function submitCode(joinGroupRequest: JoinGroupRequest): Promise<void> {
    const group = await joinGroup({ joinGroupRequest }).unwrap();
    openGroup(group.id);
  }

  return (
    <FormScreen
      header={<AppHeader title="Join with code" />}
      footer={<SubmitButton form={form} label="Join group" />}
    >
      <View style={styles.introduction}>
        <IconTile icon="key-outline" size={56} />
        <Text role="heading" variant="headline" align="center">
          {linkedCode ? 'You’re invited' : 'Enter your code'}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {linkedCode
            ? 'We’ve filled in the code from your link.'
            : 'Ask your captain for the group’s invite code.'}
        </Text>
      </View>
      <FormField form={form} name="code">
        {({ value, onChange, error }) => (
          <CodeField
            label="Invite code"
            kind="alphanumeric"
            autoFocus={!linkedCode}
            value={value}
            error={error}
            onChange={onChange}
            onSubmitEditing={form.submit}
          />
        )}
      </FormField>
    </FormScreen>
  );
}

const useStyles = createStyles(() => ({
  introduction: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
}));
