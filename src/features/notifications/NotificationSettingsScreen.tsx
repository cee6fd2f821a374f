import { Fragment, type ReactNode } from 'react';

import { useGetNotificationSettingsQuery } from '@/api';
import { Banner, ListCard, ListSkeleton, ScrollScreen, SectionLabel } from '@/components';
import { useAppSelector } from '@/store/hooks';
import { selectPushState } from '@/store/push';
import { AppHeader } from '@/widgets/AppHeader';
import { PushPermissionBanner } from '@/widgets/PushPermissionBanner';
import { QueryContent } from '@/widgets/QueryContent';

import { settingSections } from './settingSections';
import { SettingSwitch } from './SettingSwitch';

export function NotificationSettingsScreen(): ReactNode {
  const query = useGetNotificationSettingsQuery();
  const { permission, isAvailable } = useAppSelector(selectPushState);
  return (
    <ScrollScreen header={<AppHeader title="Notification settings" />} onRefresh={query.refetch}>
      <PushPermissionBanner />
      {permission === 'granted' && !isAvailable && (
        <Banner message="We can’t notify this phone right now, so reminders will arrive by email." />
      )}
      <QueryContent query={query} skeleton={<ListSkeleton />}>
        {() =>
          settingSections.map(({ label, settings }) => (
            <Fragment key={label}>
              <SectionLabel>{label}</SectionLabel>
              <ListCard>
                {settings.map((setting) => (
                  <SettingSwitch key={setting.name} setting={setting} />
                ))}
              </ListCard>
            </Fragment>
          ))
        }
      </QueryContent>
    </ScrollScreen>
  );
}
