import { getRouteTitle } from './route-title';
import '../locales/i18n';

function createNavigatorRoute(name, focusedRoute) {
  return { name, state: { index: 0, routes: [focusedRoute] } };
}

it('names the first tab before any navigation inside the tabs', () => {
  expect(getRouteTitle({ name: 'Tabs' })).toBe('Home');
});

it('names the folder that a tab shows', () => {
  const folder = { name: 'Folder', params: { name: 'Norway' } };

  const route = createNavigatorRoute('Tabs', createNavigatorRoute('Files', folder));

  expect(getRouteTitle(route)).toBe('Norway');
});

it('does not name the locked folder that the private area shows', () => {
  const folder = { name: 'LockedFolder', params: { name: 'Diaries' } };

  const route = createNavigatorRoute('PrivateArea', folder);

  expect(getRouteTitle(route)).toBe('Private area');
});
