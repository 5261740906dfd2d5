import { fireEvent, screen } from '@testing-library/react-native';

import { Dialog } from './Dialog';
import { renderComponent } from '../../test/render-component';

function SiblingDialogs({ isFirstVisible = true, isFirstMounted = true }) {
  return (
    <>
      {isFirstMounted && <Dialog isVisible={isFirstVisible} title="First" onClose={jest.fn()} />}
      <Dialog isVisible title="Second" onClose={jest.fn()} />
    </>
  );
}

it('stays open on a press outside', async () => {
  const onClose = jest.fn();
  await renderComponent(<Dialog isVisible title="Rename" onClose={onClose} />);

  fireEvent.press(screen.getByTestId('overlay-backdrop', { includeHiddenElements: true }));

  expect(onClose).not.toHaveBeenCalled();
});

it('waits while a sibling is on screen', async () => {
  await renderComponent(<SiblingDialogs />);

  expect(screen.getByRole('heading')).toHaveTextContent('First');
});

it('appears once its sibling is dismissed', async () => {
  await renderComponent(<SiblingDialogs />);

  await screen.rerenderAsync(<SiblingDialogs isFirstVisible={false} />);

  expect(screen.getByRole('heading')).toHaveTextContent('Second');
});

it('appears once its sibling is unmounted', async () => {
  await renderComponent(<SiblingDialogs />);

  await screen.rerenderAsync(<SiblingDialogs isFirstMounted={false} />);

  expect(screen.getByRole('heading')).toHaveTextContent('Second');
});

it('dismisses a nested dialog before its parent', async () => {
  const dismissedTitles: string[] = [];
  const getProps = (title: string) => ({
    title,
    onClose: jest.fn(),
    onDismissed: () => dismissedTitles.push(title),
  });
  const createDialogs = (isVisible: boolean) => (
    <Dialog isVisible={isVisible} {...getProps('Outer')}>
      <Dialog isVisible={isVisible} {...getProps('Inner')} />
    </Dialog>
  );
  await renderComponent(createDialogs(true));

  await screen.rerenderAsync(createDialogs(false));

  expect(dismissedTitles).toEqual(['Inner', 'Outer']);
});
