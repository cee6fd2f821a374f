import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Roster } from '@/api';
import {
  ChipGroup,
  ListCardItem,
  ListRow,
  SearchField,
  SectionLabel,
  useRefreshControl,
} from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { createStyles, gutter, spacing } from '@/theme';
import { formatMemberName } from '@/utils/labels';

import { EmptyRoster } from './EmptyRoster';
import { MemberPills } from './MemberPills';
import { describeInvitation } from './memberText';
import { NoPlayersState } from './NoPlayersState';
import { buildRosterRows, getRowKey, type RosterFilter, type RosterRow } from './rosterRows';

const playerFilters = [
  { value: 'all', label: 'All' },
  { value: 'captains', label: 'Captains' },
  { value: 'subs', label: 'Subs' },
] as const;
const captainFilters = [...playerFilters, { value: 'invited', label: 'Invited' }] as const;

interface RosterListProps {
  roster: Roster;
  onRefresh: () => unknown;
  onSelectMember: (memberId: number) => void;
  onSelectInvitation: (invitationId: number) => void;
}

export function RosterList({
  roster,
  onRefresh,
  onSelectMember,
  onSelectInvitation,
}: RosterListProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { myMemberId, myRole } = useGroup();
  const refreshControl = useRefreshControl(onRefresh);
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<RosterFilter>('all');
  const rows = buildRosterRows(roster, filter, searchText);
  const isOnlyMember = roster.items.length === 1 && roster.invitations.length === 0;

  function renderRow({ item: row }: { item: RosterRow }): ReactElement {
    if (row.type === 'heading')
      return <SectionLabel style={styles.heading}>{row.title}</SectionLabel>;
    return (
      <ListCardItem isFirst={row.isFirst} isLast={row.isLast}>
        {row.type === 'member' ? (
          <ListRow
            avatar={{ name: row.member.displayName }}
            title={formatMemberName(row.member.displayName, row.member.id === myMemberId)}
            titleLineCount={2}
            subtitle={row.member.email ?? undefined}
            subtitleLineCount={1}
            trailing={<MemberPills member={row.member} />}
            showChevron={false}
            onPress={() => onSelectMember(row.member.id)}
          />
        ) : (
          <ListRow
            icon="mail-outline"
            iconTone="warning"
            title={row.invitation.inviteeName ?? row.invitation.email}
            titleLineCount={1}
            subtitle={describeInvitation(row.invitation)}
            showChevron={false}
            onPress={() => onSelectInvitation(row.invitation.id)}
          />
        )}
      </ListCardItem>
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search the roster" value={searchText} onChange={setSearchText} />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.filterBar}
        contentContainerStyle={styles.filters}
      >
        <ChipGroup
          label="Show"
          options={myRole === 'captain' ? captainFilters : playerFilters}
          value={filter}
          onChange={setFilter}
        />
      </ScrollView>
      <FlashList
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={(row) => row.type}
        // By default FlashList would stay on a matching row after the search is cleared.
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<EmptyRoster filter={filter} searchText={searchText} />}
        ListFooterComponent={isOnlyMember && rows.length > 0 ? <NoPlayersState /> : null}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: gutter + insets.bottom }}
      />
    </>
  );
}

const useStyles = createStyles(() => ({
  search: { padding: gutter, paddingBottom: spacing.xs },
  filterBar: { flexGrow: 0 },
  filters: { paddingHorizontal: gutter, paddingVertical: spacing.sm },
  heading: { marginTop: spacing.md, marginBottom: spacing.sm },
}));
