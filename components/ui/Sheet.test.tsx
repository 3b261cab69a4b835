import 'react-native-gesture-handler/jestSetup';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { showToast } from '@/utils/toast';
import { ConfirmDialog } from './ConfirmDialog';
import { Sheet } from './Sheet';
import { ToastHost } from './ToastHost';

// The icon font loads asynchronously, which would update the tree outside act().
jest.mock('./Icon', () => ({ Icon: () => null }));

const TAB_SCREEN_INSETS = { top: 24, right: 0, bottom: 0, left: 0 };

function TestScreen({ isSheetOpen = true, children }) {
  return (
    <SafeAreaInsetsContext value={TAB_SCREEN_INSETS}>
      <ToastHost />
      {isSheetOpen && <Sheet title="Move jobs">{children}</Sheet>}
    </SafeAreaInsetsContext>
  );
}

const getSheetQueries = () => within(screen.UNSAFE_getByType(Modal));

test('shows a toast in the window of the open sheet only', () => {
  render(<TestScreen />);
  act(() => showToast('danger', 'Not saved'));
  expect(getSheetQueries().getByText('Not saved')).toBeOnTheScreen();
  expect(screen.getAllByText('Not saved')).toHaveLength(1);
});

test('keeps a toast that is raised as the sheet closes', () => {
  render(<TestScreen />);
  act(() => {
    showToast('success', 'Jobs moved');
    screen.rerender(<TestScreen isSheetOpen={false} />);
  });
  expect(screen.getByText('Jobs moved')).toBeOnTheScreen();
});

test('does not show a dismissed toast again when the sheet closes', () => {
  render(<TestScreen />);
  act(() => showToast('danger', 'Not saved'));
  fireEvent.press(screen.getByText('Not saved'));
  screen.rerender(<TestScreen isSheetOpen={false} />);
  expect(screen.queryByText('Not saved')).toBeNull();
});

test('renders a ConfirmDialog in the window of the sheet', async () => {
  render(
    <TestScreen>
      <ConfirmDialog title="Move all jobs?" confirmLabel="Move" />
    </TestScreen>,
  );
  expect(await getSheetQueries().findByText('Move all jobs?')).toBeOnTheScreen();
});

test('pads the panel by the bottom inset of its own window', () => {
  render(<TestScreen />);
  fireEvent(screen.getByText('Move jobs'), 'insetsChange', {
    nativeEvent: { insets: { ...TAB_SCREEN_INSETS, bottom: 48 } },
  });
  expect(screen.getAllByLabelText('Move jobs').at(-1)).toHaveStyle({ paddingBottom: 48 });
});
