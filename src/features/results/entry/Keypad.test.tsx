import { pressText } from '@dev/testing/actions';
import { render } from '@testing-library/react-native';

import { Keypad } from './Keypad';

test('reaches the maximum of 99 tiebreak points', async () => {
  jest.useFakeTimers();
  const onEnter = jest.fn();
  await render(<Keypad isTiebreak onEnter={onEnter} />);

  for (const value of [11, 22, 33, 44, 55, 66, 77, 88, 99]) await pressText(`${value}+`);
  await pressText('99');

  expect(onEnter).toHaveBeenCalledWith(99);
});
