import Constants from 'expo-constants';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ListCard, ListRow, ScrollScreen, SectionLabel, Text } from '@/components';
import { useOpenLegalPage } from '@/hooks/useOpenLegalPage';
import { useProfile } from '@/hooks/useProfile';
import { AppHeader } from '@/widgets/AppHeader';

import { ProfileCard } from './ProfileCard';
import { SignOutSheet } from './SignOutSheet';

export function SettingsScreen(): ReactNode {
  const user = useProfile();
  const openLegalPage = useOpenLegalPage();
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <ScrollScreen header={<AppHeader title="Settings" />}>
      {user && <ProfileCard user={user} />}

      <SectionLabel>Profile</SectionLabel>
      <ListCard>
        <ListRow
          icon="person-outline"
          title="Change name"
          subtitle="How other players see you"
          onPress={() => router.push('/settings/name')}
        />
        <ListRow
          icon="key-outline"
          title="Change password"
          subtitle="Signs out your other devices"
          onPress={() => router.push('/settings/password')}
        />
      </ListCard>

      <SectionLabel>Preferences</SectionLabel>
      <ListCard>
        <ListRow
          icon="notifications-outline"
          title="Notifications"
          subtitle="Choose what you hear about"
          onPress={() => router.push('/settings/notifications')}
        />
        <ListRow
          icon="ban-outline"
          title="Blocked users"
          subtitle="People whose messages you don’t see"
          onPress={() => router.push('/settings/blocked')}
        />
      </ListCard>

      <SectionLabel>About</SectionLabel>
      <ListCard>
        <ListRow
          icon="help-circle-outline"
          title="Help and support"
          role="link"
          onPress={() => openLegalPage('support')}
        />
        <ListRow
          icon="document-text-outline"
          title="Terms of use"
          role="link"
          onPress={() => openLegalPage('terms')}
        />
        <ListRow
          icon="lock-closed-outline"
          title="Privacy policy"
          role="link"
          onPress={() => openLegalPage('privacy')}
        />
      </ListCard>

      <SectionLabel>Account</SectionLabel>
      <ListCard>
        <ListRow
          icon="log-out-outline"
          iconTone="neutral"
          title="Sign out"
          showChevron={false}
          onPress={() => setIsSigningOut(true)}
        />
        <ListRow
          icon="trash-outline"
          title="Delete account"
          destructive
          onPress={() => router.push('/settings/delete-account')}
        />
      </ListCard>

      <Text variant="caption" color="onSurfaceVariant" align="center">
        Upcourt {Constants.expoConfig?.version}
      </Text>
      <SignOutSheet visible={isSigningOut} onClose={() => setIsSigningOut(false)} />
    </ScrollScreen>
  );
}
