import { fireEventAsync, screen } from '@testing-library/react-native';

import { Thumbnail } from './Thumbnail';
import { renderComponent } from '../../test/render-component';

async function renderFailedThumbnail() {
  await renderComponent(<Thumbnail source={{ uri: 'file:///corrupt.jpg' }} />);
  await fireEventAsync(screen.getByTestId('thumbnail-image'), 'error', {
    nativeEvent: { error: 'Decoding failed' },
  });
}

it('removes an image that fails to load', async () => {
  await renderFailedThumbnail();

  expect(screen.queryByTestId('thumbnail-image')).toBeNull();
});

it('loads the next source when it is recycled after a failure', async () => {
  await renderFailedThumbnail();

  await screen.rerenderAsync(<Thumbnail source={{ uri: 'file:///valid.jpg' }} />);

  expect(screen.getByTestId('thumbnail-image')).toBeOnTheScreen();
});
