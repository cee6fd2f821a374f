import { type ReactNode, useState } from 'react';

import type { StandingsSeries } from '@/api';
import { BottomSheet, Icon, ListCard, ListRow, Row, Text, Touchable } from '@/components';
import { createStyles, maxFontScale, minTouchTarget, radii, spacing } from '@/theme';
import { formatLabels } from '@/utils/labels';

import { describeProgress } from './standingLabels';

interface SeriesPickerProps {
  options: StandingsSeries[];
  selected: StandingsSeries;
  onSelect: (seriesId: number) => void;
}

export function SeriesPicker({ options, selected, onSelect }: SeriesPickerProps): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  function selectSeries(seriesId: number): void {
    setIsOpen(false);
    onSelect(seriesId);
  }

  const title = (
    <Text
      role="heading"
      variant="heading"
      numberOfLines={1}
      maxFontSizeMultiplier={maxFontScale.compact}
      style={styles.title}
    >
      {selected.name}
    </Text>
  );
  return (
    <>
      <Row justify="space-between" style={styles.bar}>
        {options.length > 1 ? (
          <Touchable
            aria-label={`${selected.name}, switch series`}
            onPress={() => setIsOpen(true)}
            style={styles.button}
          >
            {title}
            <Icon name="chevron-down" size={18} color="onSurface" />
          </Touchable>
        ) : (
          title
        )}
        <Text
          variant="caption"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={maxFontScale.compact}
          style={styles.progress}
        >
          {describeProgress(selected)}
        </Text>
      </Row>
      <BottomSheet visible={isOpen} title="Switch series" onClose={() => setIsOpen(false)}>
        <ListCard>
          {options.map((series) => (
            <ListRow
              key={series.id}
              role="radio"
              aria-checked={series.id === selected.id}
              title={series.name}
              subtitle={`${formatLabels[series.format]} · ${describeProgress(series)}`}
              icon={series.status === 'finished' ? 'trophy-outline' : 'podium-outline'}
              iconTone={series.status === 'finished' ? 'neutral' : 'success'}
              trailing={
                series.id === selected.id && <Icon name="checkmark-circle" color="primary" />
              }
              showChevron={false}
              onPress={() => selectSeries(series.id)}
            />
          ))}
        </ListCard>
      </BottomSheet>
    </>
  );
}

const useStyles = createStyles(() => ({
  bar: { flex: 1, minHeight: minTouchTarget },
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: minTouchTarget,
    marginLeft: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
  title: { flexShrink: 1 },
  progress: { flexShrink: 0 },
}));
