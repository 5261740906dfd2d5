import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { Sheet } from './Sheet';
import { Text } from './Text';
import { renderComponent } from '../../test/render-component';

async function renderSheet() {
  const onClose = jest.fn();
  await renderComponent(
    <Sheet isVisible title="Info" onClose={onClose}>
      <Text>4 MB</Text>
    </Sheet>,
  );
  return { onClose };
}

async function dragSheet(translationY: number) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId('sheet-drag'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, translationY, velocityY: 0 },
    ]);
  });
}

it('closes on the Android back button', async () => {
  const { onClose } = await renderSheet();

  fireEvent(screen.getByTestId('modal'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('closes on a press outside', async () => {
  const { onClose } = await renderSheet();

  fireEvent.press(screen.getByTestId('overlay-backdrop', { includeHiddenElements: true }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('closes after a long downward drag', async () => {
  const { onClose } = await renderSheet();

  await dragSheet(200);

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('stays open after a short drag', async () => {
  const { onClose } = await renderSheet();

  await dragSheet(20);

  expect(onClose).not.toHaveBeenCalled();
});
