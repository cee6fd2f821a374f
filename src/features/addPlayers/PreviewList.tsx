import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ImportPreviewItem } from '@/api';
import { ListCardItem, SectionHeader, SectionLabel, Text } from '@/components';
import { createStyles, gutter, spacing } from '@/theme';

import { PreviewItemRow } from './PreviewItemRow';
import { buildPreviewRows, listImportableIndexes, type PreviewRow } from './previewRows';

interface PreviewListProps {
  items: ImportPreviewItem[];
  selectedIndexes: number[];
  onChange: (selectedIndexes: number[]) => void;
}

function SelectionHeader({ items, selectedIndexes, onChange }: PreviewListProps): ReactNode {
  const importableIndexes = listImportableIndexes(items);
  if (importableIndexes.length === 0) return <SectionHeader title="Nobody new in this list" />;
  const action =
    selectedIndexes.length === importableIndexes.length
      ? { label: 'Clear all', onPress: () => onChange([]) }
      : { label: 'Select all', onPress: () => onChange(importableIndexes) };
  return (
    <SectionHeader
      title={`${selectedIndexes.length} of ${importableIndexes.length} selected`}
      action={action}
    />
  );
}

export function PreviewList(props: PreviewListProps): ReactNode {
  const { items, selectedIndexes, onChange } = props;
  const styles = useStyles();

  function setSelected(itemIndex: number, isSelected: boolean): void {
    const otherIndexes = selectedIndexes.filter((index) => index !== itemIndex);
    onChange(isSelected ? [...otherIndexes, itemIndex] : otherIndexes);
  }

  function renderRow({ item: row }: { item: PreviewRow }): ReactElement {
    if (row.type === 'heading') {
      return (
        <View style={styles.heading}>
          <SectionLabel>{row.title}</SectionLabel>
          <Text variant="caption" color="onSurfaceVariant">
            {row.description}
          </Text>
        </View>
      );
    }
    return (
      <ListCardItem isFirst={row.isFirst} isLast={row.isLast}>
        <PreviewItemRow
          item={row.item}
          isSelected={selectedIndexes.includes(row.itemIndex)}
          onChange={(isSelected) => setSelected(row.itemIndex, isSelected)}
        />
      </ListCardItem>
    );
  }

  return (
    <FlashList
      data={buildPreviewRows(items)}
      renderItem={renderRow}
      keyExtractor={(row) => (row.type === 'heading' ? row.title : String(row.itemIndex))}
      getItemType={(row) => row.type}
      ListHeaderComponent={<SelectionHeader {...props} />}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyles(() => ({
  content: { padding: gutter },
  heading: { gap: 2, marginTop: spacing.md, marginBottom: spacing.sm },
}));
