import { ComponentProviders } from '@dev/testing/ComponentProviders';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform, Text } from 'react-native';

import { useToast } from '../feedback/Toast';
import { BottomSheet } from './BottomSheet';

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

function RosterScreen({ isSheetOpen }) {
  const showToast = useToast();
  return (
    <>
      <Text onPress={() => showToast('Saved')}>Roster</Text>
      <BottomSheet visible={isSheetOpen} title="Ana Ruiz" onClose={jest.fn()} />
    </>
  );
}

async function renderClosingSheet() {
  await render(<BottomSheet visible title="Ana Ruiz" onClose={jest.fn()} />, {
    wrapper: ComponentProviders,
  });
  await screen.rerender(<BottomSheet visible={false} title="" onClose={jest.fn()} />);
}

test('keeps its last content during the exit animation', async () => {
  await renderClosingSheet();
  expect(screen.getByText('Ana Ruiz', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('unmounts after the exit animation', async () => {
  await renderClosingSheet();
  await act(() => jest.advanceTimersByTime(500));
  expect(screen.queryByText('Ana Ruiz', { includeHiddenElements: true })).toBeNull();
});

test('hides an earlier toast when it opens', async () => {
  await render(<RosterScreen isSheetOpen={false} />, { wrapper: ComponentProviders });
  await fireEvent.press(screen.getByText('Roster'));
  const toast = screen.getByText('Saved');

  await screen.rerender(<RosterScreen isSheetOpen />);

  expect(toast).not.toBeOnTheScreen();
});

test('closes on the Android back button', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  await render(<BottomSheet visible title="Ana Ruiz" onClose={onClose} />, {
    wrapper: ComponentProviders,
  });

  const [, handleBackPress] = addEventListener.mock.lastCall;
  handleBackPress();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('hides the screen below it from screen readers until it closes', async () => {
  await render(<RosterScreen isSheetOpen />, { wrapper: ComponentProviders });
  expect(screen.queryByText('Roster')).toBeNull();

  await screen.rerender(<RosterScreen isSheetOpen={false} />);

  expect(screen.getByText('Roster')).toBeOnTheScreen();
});

test('takes the focus of a screen reader when it opens', async () => {
  jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();
  await render(<RosterScreen isSheetOpen />, { wrapper: ComponentProviders });

  await act(() => jest.advanceTimersByTime(500));

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(expect.anything(), 'focus');
});
