import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { ListRow } from './ListRow';
import { renderComponent } from '../../test/render-component';

function setFontScale(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

it('is a checkbox in selection mode', async () => {
  await renderComponent(<ListRow title="Lease.pdf" isSelected onPress={jest.fn()} />);

  expect(screen.getByRole('checkbox', { name: 'Lease.pdf' })).toBeChecked();
});

it('opens its menu on a long press', async () => {
  const menuAction = { label: 'More', onPress: jest.fn() };
  await renderComponent(<ListRow title="Lease.pdf" menuAction={menuAction} />);

  fireEvent(screen.getByRole('button', { name: 'Lease.pdf' }), 'longPress');

  expect(menuAction.onPress).toHaveBeenCalledTimes(1);
});

it('hides its menu in selection mode', async () => {
  const menuAction = { label: 'More', onPress: jest.fn() };

  await renderComponent(<ListRow title="Lease.pdf" isSelected={false} menuAction={menuAction} />);

  expect(screen.queryByRole('button', { name: 'More' })).toBeNull();
});

it('truncates its title at the default font scale', async () => {
  setFontScale(1);

  await renderComponent(<ListRow title="Lease.pdf" />);

  expect(screen.getByText('Lease.pdf').props.numberOfLines).toBe(1);
});

it.each([1.3, Math.fround(1.3)])(
  'wraps its title over at most four lines at font scale %d',
  async (fontScale) => {
    setFontScale(fontScale);

    await renderComponent(<ListRow title="Lease.pdf" />);

    expect(screen.getByText('Lease.pdf').props.numberOfLines).toBe(4);
  },
);
