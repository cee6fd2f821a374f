import { render, screen } from '@testing-library/react-native';

import { ScoreLines } from './ScoreLines';

test('describes a match tiebreak from the side of the winner', async () => {
  await render(
    <ScoreLines
      sideAName="Ana"
      sideBName="Mei"
      winner="b"
      sets={[
        { a: 6, b: 4 },
        { a: 3, b: 6 },
        { a: 0, b: 1 },
      ]}
      tiebreak={{ a: 8, b: 10 }}
    />,
  );
  expect(screen.getByLabelText('Mei beat Ana, 4–6, 6–3, match tiebreak 10–8')).toBeOnTheScreen();
});
