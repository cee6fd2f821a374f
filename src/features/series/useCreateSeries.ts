import { router } from 'expo-router';

import { type CreateSeriesRequest, useCreateSeriesMutation } from '@/api';
import { useToast } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { getDeviceTimeZone } from '@/utils/deviceLocale';
import { formatCount } from '@/utils/numbers';

/** Returns a function that creates a series in the device's time zone, then opens the schedule. */
export function useCreateSeries(): (
  request: Omit<CreateSeriesRequest, 'timeZone'>,
) => Promise<void> {
  const { id: groupId, memberCount } = useGroup();
  const [createSeries] = useCreateSeriesMutation();
  const showToast = useToast();
  const addPlayersAction = {
    label: 'Add players',
    onPress: () => router.push(`/groups/${groupId}/invite`),
  };

  return async (request) => {
    const createSeriesRequest = { ...request, timeZone: getDeviceTimeZone() };
    const series = await createSeries({ groupId, createSeriesRequest }).unwrap();
    showToast(`${formatCount(series.weeks, 'event')} scheduled`, {
      action: memberCount === 1 ? addPlayersAction : undefined,
    });
    router.dismissTo(`/groups/${groupId}/schedule`);
  };
}
