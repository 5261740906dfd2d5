import { fireEvent, screen } from '@testing-library/react-native';

import { TabBar } from './TabBar';
import { renderComponent } from '../../test/render-component';

const tabs = [
  { key: 'home', label: 'Home', icon: 'home-outline', selectedIcon: 'home' },
  { key: 'shared', label: 'Shared', icon: 'people-outline', selectedIcon: 'people', badgeCount: 2 },
] as const;

it('reports a press on the tab that is already selected', async () => {
  const onSelect = jest.fn();
  await renderComponent(<TabBar tabs={tabs} selectedKey="home" onSelect={onSelect} />);

  fireEvent.press(screen.getByRole('tab', { selected: true }));

  expect(onSelect).toHaveBeenCalledWith('home');
});

it('includes the badge count in the accessible name', async () => {
  await renderComponent(<TabBar tabs={tabs} selectedKey="home" onSelect={jest.fn()} />);

  expect(screen.getByRole('tab', { selected: false })).toHaveAccessibleName('Shared, 2 waiting');
});
