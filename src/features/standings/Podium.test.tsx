import { ComponentProviders } from '@dev/testing/ComponentProviders';
import { render, screen } from '@testing-library/react-native';

import { Podium } from './Podium';

test('leaves the ranks open from the first member without a match', async () => {
  const standings = [
    { displayName: 'Ana', played: 1, points: 2 },
    { displayName: 'Ben', played: 0, points: 0 },
    { displayName: 'Cleo', played: 1, points: 0 },
  ];

  await render(<Podium standings={standings} />, { wrapper: ComponentProviders });

  expect(screen.getAllByText('Open', { includeHiddenElements: true })).toHaveLength(2);
});
