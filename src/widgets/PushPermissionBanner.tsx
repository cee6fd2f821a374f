import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner, Button, ButtonRow, Card, IconTile, Row, Text } from '@/components';
import { useServices } from '@/services';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { promptAnswered, selectPushState } from '@/store/push';

/** Gives the reason for the permission before the system asks, and the consequence of a refusal. */
export function PushPermissionBanner(): ReactNode {
  const { pushClient } = useServices();
  const dispatch = useAppDispatch();
  const { permission, hasAnsweredPrompt } = useAppSelector(selectPushState);

  async function requestPermission(): Promise<void> {
    dispatch(promptAnswered(await pushClient.requestPermission()));
  }

  if (permission === null || permission === 'granted') return null;

  const requestAction = { label: 'Turn on', onPress: requestPermission };
  if (permission === 'blocked' || hasAnsweredPrompt) {
    const settingsAction = { label: 'Settings', onPress: () => pushClient.openSystemSettings() };
    return (
      <Banner
        tone="warning"
        icon="notifications-off"
        title="Notifications are off"
        message="Reminders will only arrive by email."
        action={permission === 'blocked' ? settingsAction : requestAction}
      />
    );
  }
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="notifications-outline" />
        <View style={{ flex: 1 }}>
          <Text weight="semibold">Never miss a match</Text>
          <Text variant="bodySmall" color="onSurfaceVariant">
            Get a notification when you’re invited, a spot opens or your court is set.
          </Text>
        </View>
      </Row>
      <ButtonRow>
        <Button
          label="Not now"
          variant="neutral"
          compact
          onPress={() => dispatch(promptAnswered(permission))}
        />
        <Button {...requestAction} compact />
      </ButtonRow>
    </Card>
  );
}
