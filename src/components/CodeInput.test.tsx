import { fireEvent, screen } from '@testing-library/react-native';

import { CodeInput } from './CodeInput';
import { renderComponent } from '../../test/render-component';

async function renderCodeInput({ value = '', disabled = false } = {}) {
  const handlers = { onChangeText: jest.fn(), onComplete: jest.fn() };
  await renderComponent(<CodeInput label="Code" value={value} disabled={disabled} {...handlers} />);
  return { input: screen.getByLabelText('Code'), ...handlers };
}

it('does not complete with five digits', async () => {
  const { input, onChangeText, onComplete } = await renderCodeInput({ value: '1234' });

  fireEvent.changeText(input, '12345');

  expect(onChangeText).toHaveBeenCalledWith('12345');
  expect(onComplete).not.toHaveBeenCalled();
});

it.each(['123456', ' 123 456\n', '123-456', 'Your code is 123456. It lasts 10 minutes.'])(
  'completes with the code in %j',
  async (text) => {
    const { input, onComplete } = await renderCodeInput();

    fireEvent.changeText(input, text);

    expect(onComplete).toHaveBeenCalledWith('123456');
  },
);

it('replaces typed digits with a pasted code', async () => {
  const { input, onComplete } = await renderCodeInput({ value: '99' });

  fireEvent.changeText(input, '99123456');

  expect(onComplete).toHaveBeenCalledWith('123456');
});

it('does not complete again on a seventh digit', async () => {
  const { input, onComplete } = await renderCodeInput({ value: '123456' });

  fireEvent.changeText(input, '1234567');

  expect(onComplete).not.toHaveBeenCalled();
});

it('ignores input while disabled', async () => {
  const { input, onChangeText } = await renderCodeInput({ disabled: true });

  fireEvent.changeText(input, '1');

  expect(onChangeText).not.toHaveBeenCalled();
});
