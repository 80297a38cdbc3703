import { act, render, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';

import { showToast } from '@/hooks/showToast';

import { ToastHost } from '../ToastHost';

const SUCCESS_VISIBILITY_MS = 2500;

function Hosts({ isSheetOpen }: { isSheetOpen: boolean }) {
  return (
    <>
      <ToastHost />
      <View testID="sheet">{isSheetOpen && <ToastHost />}</View>
    </>
  );
}

const getSheetToast = () => within(screen.getByTestId('sheet')).getByRole('alert');
const expireToast = () => act(() => jest.advanceTimersByTime(SUCCESS_VISIBILITY_MS));

beforeEach(() => jest.useFakeTimers());

it('keeps a toast that was shown as the sheet closed', () => {
  render(<Hosts isSheetOpen />);
  act(() => showToast('success', 'Saved'));

  screen.rerender(<Hosts isSheetOpen={false} />);

  expect(screen.getByRole('alert')).toHaveTextContent('Saved');
});

it('moves a visible toast above a sheet that opens', () => {
  render(<Hosts isSheetOpen={false} />);
  act(() => showToast('success', 'Saved'));

  screen.rerender(<Hosts isSheetOpen />);

  expect(getSheetToast()).toHaveTextContent('Saved');
});

it('shows a toast above the sheet after an earlier toast has expired', () => {
  render(<Hosts isSheetOpen={false} />);
  act(() => showToast('success', 'Saved'));
  screen.rerender(<Hosts isSheetOpen />);
  expireToast();

  act(() => showToast('error', 'Not saved'));

  expect(getSheetToast()).toHaveTextContent('Not saved');
});

it('does not repeat an expired toast when a sheet opens', () => {
  render(<Hosts isSheetOpen={false} />);
  act(() => showToast('success', 'Saved'));
  expireToast();

  screen.rerender(<Hosts isSheetOpen />);

  expect(screen.queryByRole('alert')).toBeNull();
});

it('does not extend the timeout when a sheet opens', () => {
  render(<Hosts isSheetOpen={false} />);
  act(() => showToast('success', 'Saved'));
  act(() => jest.advanceTimersByTime(SUCCESS_VISIBILITY_MS - 1));

  screen.rerender(<Hosts isSheetOpen />);
  act(() => jest.advanceTimersByTime(1));

  expect(screen.queryByRole('alert')).toBeNull();
});

it('restarts the timeout when the same text is shown again', () => {
  render(<Hosts isSheetOpen={false} />);
  act(() => showToast('success', 'Saved'));
  act(() => jest.advanceTimersByTime(SUCCESS_VISIBILITY_MS - 1));

  act(() => showToast('success', 'Saved'));
  act(() => jest.advanceTimersByTime(1));

  expect(screen.getByRole('alert')).toHaveTextContent('Saved');
});
