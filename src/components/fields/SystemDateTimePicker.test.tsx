import { ComponentProviders } from '@dev/testing/ComponentProviders';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TimeField } from './TimeField';

jest.useFakeTimers();

async function pickDate(label, date) {
  DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) => onValueChange({}, date));
  await fireEvent.press(screen.getByRole('button', { name: label }));
  if (Platform.OS === 'ios') {
    const [picker] = screen.container.queryAll((element) => element.type === 'SystemPicker');
    await fireEvent(picker, 'valueChange', {}, date);
    await fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
}

test('reports the picked time as HH:mm', async () => {
  const onChange = jest.fn();
  await render(<TimeField label="Start time" value="19:00" onChange={onChange} />, {
    wrapper: ComponentProviders,
  });

  await pickDate('Start time', new Date(2027, 0, 12, 8, 30));

  expect(onChange).toHaveBeenCalledWith('08:30');
});
