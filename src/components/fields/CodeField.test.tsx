import { fireEvent, render, screen } from '@testing-library/react-native';

import { CodeField } from './CodeField';

async function enterCode(kind, text) {
  const onComplete = jest.fn();
  await render(
    <CodeField label="Code" kind={kind} value="" onChange={jest.fn()} onComplete={onComplete} />,
  );
  await fireEvent.changeText(screen.getByLabelText('Code'), text);
  return onComplete;
}

test('normalises a pasted code', async () => {
  expect(await enterCode('alphanumeric', ' k7m-4qx')).toHaveBeenCalledWith('K7M4QX');
});

test('does not count letters towards a digit code', async () => {
  expect(await enterCode('digits', '12345A')).not.toHaveBeenCalled();
});
