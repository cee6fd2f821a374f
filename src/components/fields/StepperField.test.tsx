import { fireEvent, render, screen } from '@testing-library/react-native';

import { StepperField } from './StepperField';

test('clamps a typed value to max', async () => {
  const onChange = jest.fn();
  await render(<StepperField label="Weeks" min={1} max={52} value={10} onChange={onChange} />);
  await fireEvent.changeText(screen.getByLabelText('Weeks'), '99');
  expect(onChange).toHaveBeenCalledWith(52);
});

test('disables the decrease button at min', async () => {
  await render(<StepperField label="Weeks" min={1} max={52} value={1} onChange={jest.fn()} />);
  expect(screen.getByRole('button', { name: 'Decrease Weeks' })).toBeDisabled();
});
