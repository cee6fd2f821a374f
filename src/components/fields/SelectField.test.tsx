import { pressRadio } from '@dev/testing/actions';
import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { SelectField } from './SelectField';

const options = [
  { value: 'tennis', label: 'Tennis' },
  { value: 'padel', label: 'Padel' },
];

test('offers each option as a radio button under VoiceOver', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValue(true);
  const onChange = jest.fn();
  await render(<SelectField label="Sport" options={options} value={null} onChange={onChange} />);

  await pressRadio('Sport, Padel');

  expect(onChange).toHaveBeenCalledWith('padel');
});
