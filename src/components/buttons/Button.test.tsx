import { pressButton } from '@dev/testing/actions';
import { render } from '@testing-library/react-native';

import { Button } from './Button';

test('calls onPress without the press event', async () => {
  const onPress = jest.fn();
  await render(<Button label="Save" onPress={onPress} />);
  await pressButton('Save');
  expect(onPress).toHaveBeenCalledWith();
});

test('ignores presses while loading', async () => {
  const onPress = jest.fn();
  await render(<Button label="Save" loading onPress={onPress} />);
  await pressButton('Save');
  expect(onPress).not.toHaveBeenCalled();
});
