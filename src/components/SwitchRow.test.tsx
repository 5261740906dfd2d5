import { fireEvent, screen } from '@testing-library/react-native';

import { SwitchRow } from './SwitchRow';
import { renderComponent } from '../../test/render-component';

it.each([true, false])('toggles from %s when the row is pressed', async (value) => {
  const onValueChange = jest.fn();
  await renderComponent(
    <SwitchRow label="Wi-Fi only" value={value} onValueChange={onValueChange} />,
  );

  fireEvent.press(screen.getByRole('switch', { name: 'Wi-Fi only', checked: value }));

  expect(onValueChange).toHaveBeenCalledWith(!value);
});
