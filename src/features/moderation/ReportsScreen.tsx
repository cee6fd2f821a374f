import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type ReportResponse, useListReportsQuery } from '@/api';
import { CardSkeleton, ChipGroup, EmptyState, Screen, useRefreshControl } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { gutter, spacing } from '@/theme';
import { AppHeader } from '@/widgets/AppHeader';
import { QueryScreen } from '@/widgets/QueryScreen';

import { ReportCard } from './ReportCard';

const filterOptions = [
  { value: 'open', label: 'Open' },
  { value: 'closed', label: 'Closed' },
] as const;

const emptyTexts = {
  open: {
    title: 'Nothing to review',
    message: 'We’ll let you know when someone reports a message or a member.',
  },
  closed: { title: 'No closed reports', message: 'Reports move here once a captain decides them.' },
};

interface ReportListProps {
  reports: ReportResponse[];
  onRefresh: () => unknown;
}

function ReportList({ reports, onRefresh }: ReportListProps): ReactNode {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [filter, setFilter] = useState<keyof typeof emptyTexts>('open');

  return (
    <FlashList
      data={reports.filter(({ state }) => (state === 'open') === (filter === 'open'))}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) => (
        <View style={{ paddingTop: spacing.md }}>
          <ReportCard report={item} />
        </View>
      )}
      ListHeaderComponent={
        <ChipGroup label="Reports" options={filterOptions} value={filter} onChange={setFilter} />
      }
      ListEmptyComponent={<EmptyState icon="flag-outline" {...emptyTexts[filter]} />}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={{
        flexGrow: 1,
        padding: gutter,
        paddingBottom: gutter + insets.bottom,
      }}
    />
  );
}

export function ReportsScreen(): ReactNode {
  const query = useListReportsQuery({ groupId: useGroup().id });
  const header = <AppHeader title="Reports" />;
  return (
    <QueryScreen query={query} header={header} skeleton={<CardSkeleton bodyHeight={140} />}>
      {({ items }) => (
        <Screen header={header}>
          <ReportList reports={items} onRefresh={query.refetch} />
        </Screen>
      )}
    </QueryScreen>
  );
}
