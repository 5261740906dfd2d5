import { act, fireEvent, fireEventAsync, screen, within } from '@testing-library/react-native';

import type { Action } from './action';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { useToast } from './ToastProvider';
import { renderComponent } from '../../test/render-component';

function DeleteButton({ action }: { action?: Action }) {
  const showToast = useToast();
  return <Button label="Delete" onPress={() => showToast({ message: 'Moved to trash', action })} />;
}

function pressDelete() {
  return fireEventAsync.press(screen.getByRole('button', { name: 'Delete' }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  { kind: 'a plain toast', action: undefined, durationMs: 2500 },
  {
    kind: 'a toast with an action',
    action: { label: 'Undo', onPress: jest.fn() },
    durationMs: 6000,
  },
])('shows $kind for $durationMs ms', async ({ action, durationMs }) => {
  await renderComponent(<DeleteButton action={action} />);
  await pressDelete();

  act(() => jest.advanceTimersByTime(durationMs - 1));
  expect(screen.getByText('Moved to trash')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(1));
  expect(screen.queryByText('Moved to trash')).toBeNull();
});

it('runs the action and removes the toast', async () => {
  const onPress = jest.fn();
  await renderComponent(<DeleteButton action={{ label: 'Undo', onPress }} />);
  await pressDelete();

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Moved to trash')).toBeNull();
});

it('shows the toast only inside the open overlay', async () => {
  await renderComponent(
    <Dialog isVisible title="Details" onClose={jest.fn()}>
      <DeleteButton />
    </Dialog>,
  );

  await pressDelete();

  expect(screen.getAllByText('Moved to trash')).toHaveLength(1);
  expect(within(screen.getByTestId('modal')).getByText('Moved to trash')).toBeOnTheScreen();
});
