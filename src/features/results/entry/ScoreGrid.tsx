import type { Dispatch, ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Row, Text, TextLink } from '@/components';
import { useGroup } from '@/hooks/useGroup';
import { createStyles, maxFontScale, spacing } from '@/theme';
import { getSidePlayers, listPlayerNames, type MatchSides } from '@/utils/matchSides';
import { type CourtSide, getOpposingSide } from '@/utils/scores';

import {
  canAddSet,
  canAddTiebreak,
  type EntryAction,
  type EntryState,
  hasTiebreak,
} from './entryReducer';
import { columnLayout, ScoreCell } from './ScoreCell';

interface ScoreGridProps {
  sides: MatchSides;
  entry: EntryState;
  dispatch: Dispatch<EntryAction>;
}

function SideRow({
  sides,
  side,
  entry,
  dispatch,
}: ScoreGridProps & { side: CourtSide }): ReactNode {
  const styles = useStyles();
  const names = listPlayerNames(getSidePlayers(sides, side), useGroup().myMemberId);
  return (
    <View style={styles.row}>
      <View style={styles.names}>
        {names.map((name, index) => (
          <Text
            key={index}
            variant="bodySmall"
            weight="semibold"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScale.compact}
          >
            {name}
          </Text>
        ))}
      </View>
      {entry.columns.map((column, columnIndex) => (
        <ScoreCell
          key={columnIndex}
          label={`${column.isTiebreak ? 'Match tiebreak' : `Set ${columnIndex + 1}`}, ${names.join(' and ')}`}
          column={column}
          side={side}
          isSelected={entry.cursor.columnIndex === columnIndex && entry.cursor.side === side}
          onSelect={() => dispatch({ type: 'cellSelected', cursor: { columnIndex, side } })}
        />
      ))}
    </View>
  );
}

export function ScoreGrid(props: ScoreGridProps): ReactNode {
  const { entry, dispatch } = props;
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.row}>
        <View style={styles.names} />
        {entry.columns.map(({ isTiebreak }, index) => (
          <Text
            key={index}
            variant="caption"
            weight="semibold"
            color="onSurfaceVariant"
            align="center"
            maxFontSizeMultiplier={maxFontScale.compact}
            style={columnLayout}
          >
            {isTiebreak ? 'TB' : `Set ${index + 1}`}
          </Text>
        ))}
      </View>
      <SideRow {...props} side={entry.topSide} />
      <SideRow {...props} side={getOpposingSide(entry.topSide)} />
      <Row justify={hasTiebreak(entry.columns) ? 'flex-end' : 'space-between'} wrap>
        {canAddSet(entry) && (
          <TextLink label="+ Set" onPress={() => dispatch({ type: 'setAdded' })} />
        )}
        {canAddTiebreak(entry) && (
          <TextLink label="+ Match tiebreak" onPress={() => dispatch({ type: 'tiebreakAdded' })} />
        )}
        {entry.columns.length > 1 && (
          <TextLink
            label={hasTiebreak(entry.columns) ? 'Remove tiebreak' : 'Remove set'}
            color="onSurfaceVariant"
            onPress={() => dispatch({ type: 'lastColumnRemoved' })}
          />
        )}
      </Row>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  card: { gap: 6, paddingTop: 10, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  names: { flexGrow: 1, flexShrink: 0, width: 64 },
}));
