import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ActionSheet, type SheetAction } from './ActionSheet';
import { renderComponent } from '../../test/render-component';

async function renderActionSheet(actions: SheetAction[]) {
  const onClose = jest.fn();
  await renderComponent(<ActionSheet isVisible onClose={onClose} actions={actions} />);
  return { onClose };
}

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  let platformProperty: jest.ReplaceProperty<typeof Platform.OS>;

  beforeEach(() => {
    platformProperty = jest.replaceProperty(Platform, 'OS', platform);
  });

  afterEach(() => platformProperty.restore());

  it('runs the chosen action once, after the sheet has left the screen', async () => {
    const countModals = jest.fn(() => screen.queryAllByTestId('modal').length);
    await renderActionSheet([{ label: 'Upload', onPress: countModals }]);

    fireEvent.press(screen.getByRole('button', { name: 'Upload' }));

    expect(countModals).toHaveBeenCalledTimes(1);
    expect(countModals).toHaveReturnedWith(0);
  });

  it('calls onClose when an action is chosen', async () => {
    const { onClose } = await renderActionSheet([{ label: 'Upload', onPress: jest.fn() }]);

    fireEvent.press(screen.getByRole('button', { name: 'Upload' }));

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

it('lists destructive actions last', async () => {
  await renderActionSheet([
    { label: 'Delete', onPress: jest.fn(), isDestructive: true },
    { label: 'Rename', onPress: jest.fn() },
  ]);

  expect(screen.getAllByRole('button').at(-1)).toHaveAccessibleName('Delete');
});

it('marks the selected option of a choice', async () => {
  await renderActionSheet([
    { label: 'Name', onPress: jest.fn(), isSelected: false },
    { label: 'Size', onPress: jest.fn(), isSelected: true },
  ]);

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Size');
});
