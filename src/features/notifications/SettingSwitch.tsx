import type { ReactNode } from 'react';

import { api, useUpdateNotificationSettingMutation } from '@/api';
import { SwitchRow } from '@/components';
import { useOptimisticSwitch } from '@/hooks/useOptimisticSwitch';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import type { Setting } from './settingSections';

const selectSettings = api.endpoints.getNotificationSettings.select();

export function SettingSwitch({ setting }: { setting: Setting }): ReactNode {
  const { name, ...rowProps } = setting;
  const dispatch = useAppDispatch();
  const [updateSetting] = useUpdateNotificationSettingMutation();
  // As a prop, the saved value would arrive one frame after the optimistic value is cleared.
  const savedValue = useAppSelector(
    (state) => !selectSettings(state).data?.disabledNames.includes(name),
  );
  const switchProps = useOptimisticSwitch(savedValue, saveValue);

  async function saveValue(isEnabled: boolean): Promise<void> {
    await updateSetting({ name, notificationSettingRequest: { isEnabled } }).unwrap();
    dispatch(
      api.util.updateQueryData('getNotificationSettings', undefined, (settings) => {
        const otherNames = settings.disabledNames.filter((otherName) => otherName !== name);
        settings.disabledNames = isEnabled ? otherNames : [...otherNames, name];
      }),
    );
  }

  return <SwitchRow {...rowProps} {...switchProps} />;
}
