import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../test/render-app';
import { createSignedInPhone } from '../../../test/test-phone';

async function findTexts(pattern) {
  return (await screen.findAllByText(pattern)).map((element) => element.props.children);
}

it('lists photos by size', async () => {
  const phone = await createSignedInPhone();
  phone.adapters.mediaLibrary.addAsset({ fileName: 'small.jpg', sizeBytes: 1_000 });
  phone.adapters.mediaLibrary.addAsset({ fileName: 'large.jpg', sizeBytes: 9_000 });
  await renderApp(phone);
  await pressControl(/This phone/);

  await pressControl(/2 items/);

  expect(await findTexts(/\.jpg$/)).toEqual(['large.jpg', 'small.jpg']);
});

it('says what iOS hides', async () => {
  await renderApp(await createSignedInPhone({ platform: 'ios' }));

  await pressControl(/This phone/);

  expect(await screen.findByText(/iOS doesn’t tell apps/)).toBeOnTheScreen();
});

it('lists apps by size once usage access is granted', async () => {
  const phone = await createSignedInPhone({ platform: 'android' });
  phone.adapters.phoneStorage.store.setState({
    apps: [
      { id: 'small', name: 'Small game', sizeBytes: 1_000 },
      { id: 'large', name: 'Large game', sizeBytes: 9_000 },
    ],
  });
  await renderApp(phone);
  await pressControl(/This phone/);
  await pressControl(/Needs usage access/);

  await pressControl('Open usage access');

  expect(await findTexts(/ game$/)).toEqual(['Large game', 'Small game']);
});
