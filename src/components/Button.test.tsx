import { fireEvent, screen } from '@testing-library/react-native';

import { Button } from './Button';
import { renderComponent } from '../../test/render-component';

it('calls onPress with no arguments', async () => {
  const onPress = jest.fn();
  await renderComponent(<Button label="Save" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }), { nativeEvent: {} });

  expect(onPress).toHaveBeenCalledWith();
});

it.each([{ isLoading: true }, { disabled: true }])('ignores a press with %j', async (props) => {
  const onPress = jest.fn();
  await renderComponent(<Button label="Save" onPress={onPress} {...props} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});
