import { pressButton } from '@dev/testing/actions';
import { buildVenue } from '@dev/testing/builders/venues';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

describe('a failed deletion', () => {
  async function failDeletion(status: number, message: string) {
    const server = createServerWithGroup()
      .setReply('GET /groups/1/venues', { items: [buildVenue()] })
      .setError('DELETE /venues/1', status, { message });
    await renderApp('/groups/1/venues', server);
    await pressButton('Delete Riverside Club');
    await pressButton('Delete venue');
    await screen.findByText(message);
  }

  test('cannot be repeated after a refusal', async () => {
    await failDeletion(409, 'Riverside Club is in use.');

    expect(screen.queryByRole('button', { name: 'Delete venue' })).toBeNull();
  });

  test('can be repeated after a server error', async () => {
    await failDeletion(503, 'Upcourt is busy.');

    expect(screen.getByRole('button', { name: 'Delete venue' })).toBeEnabled();
  });
});
