import { type ReactNode, useState } from 'react';

import { api } from '@/api';
import { ListRow, type ListRowProps, Spinner } from '@/components';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useServices } from '@/services';
import { useAppDispatch } from '@/store/hooks';
import { getDecimalSeparator } from '@/utils/deviceLocale';

interface ExportRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle' | 'disabled'> {
  endpointName: 'exportStandings' | 'exportResults';
  seriesId: number;
}

export function ExportRow({
  endpointName,
  seriesId,
  disabled,
  ...rowProps
}: ExportRowProps): ReactNode {
  const dispatch = useAppDispatch();
  const { shareCsvFile } = useServices();
  const showError = useErrorToast();
  const [isExporting, setIsExporting] = useState(false);

  async function exportFile(): Promise<void> {
    setIsExporting(true);
    try {
      const request = api.endpoints[endpointName].initiate(
        { seriesId, decimalSeparator: getDecimalSeparator() },
        { subscribe: false, forceRefetch: true },
      );
      const { fileName, content } = await dispatch(request).unwrap();
      await shareCsvFile(fileName, content);
    } catch (error) {
      showError(error);
    }
    setIsExporting(false);
  }

  return (
    <ListRow
      {...rowProps}
      trailing={isExporting && <Spinner />}
      showChevron={false}
      disabled={disabled || isExporting}
      onPress={exportFile}
    />
  );
}
