import { fireEvent, screen } from '@testing-library/react-native';

import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';
import { renderComponent } from '../../test/render-component';

async function renderFailingScreen() {
  // React logs every error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const getTitle = jest.fn((): string => {
    throw new Error('Render failed');
  });
  const FailingScreen = () => <Text>{getTitle()}</Text>;
  const onError = jest.fn();
  await renderComponent(
    <ErrorBoundary onError={onError}>
      <FailingScreen />
    </ErrorBoundary>,
  );
  consoleError.mockRestore();
  return { getTitle, onError };
}

it('explains a render error', async () => {
  await renderFailingScreen();

  expect(screen.getByRole('heading')).toHaveTextContent('Something went wrong');
});

it('reports a render error', async () => {
  const { onError } = await renderFailingScreen();

  expect(onError).toHaveBeenCalled();
});

it('mounts its children again on retry', async () => {
  const { getTitle } = await renderFailingScreen();
  getTitle.mockReturnValue('Home');

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
