import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStyles, maxFontScale, spacing } from '@/theme';
import { type CourtSide, getOpposingSide, type SetScore } from '@/utils/scores';

import { Text, type TextProps } from '../display/Text';
import { Row } from '../layout/Row';

const setColumnWidth = 22;
const tiebreakColumnWidth = 36;

interface ScoreLinesProps {
  sideAName: string;
  sideBName: string;
  sets: readonly SetScore[];
  /** Points of a match tiebreak, shown in brackets instead of the last set, which is 1–0. */
  tiebreak?: SetScore | null;
  winner: CourtSide | null;
  /** The side on the first line. */
  topSide?: CourtSide;
}

function getRegularSets({ sets, tiebreak }: ScoreLinesProps): readonly SetScore[] {
  return tiebreak ? sets.slice(0, -1) : sets;
}

function getEmphasis(hasWon: boolean): Pick<TextProps, 'weight' | 'color'> {
  return hasWon ? { weight: 'bold' } : { color: 'onSurfaceVariant' };
}

/** One sentence for screen readers, with scores from the winner's side. */
function describeResult(props: ScoreLinesProps): string {
  const { sideAName, sideBName, tiebreak, winner } = props;
  const names = { a: sideAName, b: sideBName };
  const side = winner ?? 'a';
  const opponent = getOpposingSide(side);
  const parts = [
    `${names[side]} ${winner ? 'beat' : 'against'} ${names[opponent]}`,
    ...getRegularSets(props).map((set) => `${set[side]}–${set[opponent]}`),
  ];
  if (tiebreak) parts.push(`match tiebreak ${tiebreak[side]}–${tiebreak[opponent]}`);
  return parts.join(', ');
}

export function ScoreLines(props: ScoreLinesProps): ReactNode {
  const { sideAName, sideBName, tiebreak, winner, topSide = 'a' } = props;
  const styles = useStyles();
  const columnScale = Math.min(useWindowDimensions().fontScale, maxFontScale.content);

  return (
    <View accessible role="group" aria-label={describeResult(props)} style={styles.lines}>
      {[topSide, getOpposingSide(topSide)].map((side) => (
        <Row key={side} gap="xs">
          <Text variant="bodySmall" {...getEmphasis(side === winner)} style={styles.name}>
            {side === 'a' ? sideAName : sideBName}
          </Text>
          {getRegularSets(props).map((set, index) => (
            <Text
              key={index}
              tabular
              align="center"
              {...getEmphasis(set[side] > set[getOpposingSide(side)])}
              style={{ width: setColumnWidth * columnScale }}
            >
              {set[side]}
            </Text>
          ))}
          {tiebreak && (
            <Text
              variant="bodySmall"
              tabular
              align="center"
              {...getEmphasis(side === winner)}
              style={{ width: tiebreakColumnWidth * columnScale }}
            >{`[${tiebreak[side]}]`}</Text>
          )}
        </Row>
      ))}
    </View>
  );
}

const useStyles = createStyles(() => ({
  lines: { gap: spacing.xs },
  name: { flex: 1 },
}));
