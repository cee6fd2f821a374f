import { type ReactNode, useState } from 'react';

import { api, getErrorMessage, useUpdateNotificationSettingMutation } from '@/api';
import { SwitchRow, useToast } from '@/components';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import type { Setting } from './settingSections';

const selectSettings = api.endpoints.getNotificationSettings.select();

/** Moves at once, and moves back if the change cannot be saved. */
export function SettingSwitch({ setting }: { setting: Setting }): ReactNode {
  const { name, ...rowProps } = setting;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [updateSetting] = useUpdateNotificationSettingMutation();
  // As a prop, the saved value would arrive one frame after `pendingValue` is cleared.
  const savedValue = useAppSelector(
    (state) => !selectSettings(state).data?.disabledNames.includes(name),
  );
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);

  async function saveValue(isEnabled: boolean): Promise<void> {
    // Two requests in flight could reach the server in either order.
    if (pendingValue !== null) return;
    setPendingValue(isEnabled);
    const { error } = await updateSetting({ name, notificationSettingRequest: { isEnabled } });
    if (error) {
      showToast(getErrorMessage(error), { tone: 'error' });
    } else {
      dispatch(
        api.util.updateQueryData('getNotificationSettings', undefined, (settings) => {
          const otherNames = settings.disabledNames.filter((otherName) => otherName !== name);
          settings.disabledNames = isEnabled ? otherNames : [...otherNames, name];
        }),
      );
    }
    setPendingValue(null);
  }

  return <SwitchRow {...rowProps} value={pendingValue ?? savedValue} onChange={saveValue} />;
}
