import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TextField } from './TextField';
import { renderComponent } from '../../test/render-component';

it('shows the error instead of the hint', async () => {
  await renderComponent(
    <TextField label="Email" hint="We send a code" error="Check the address" />,
  );

  expect(screen.getByRole('alert')).toHaveTextContent('Check the address');
  expect(screen.queryByText('We send a code')).toBeNull();
});

it('announces the error to screen readers', async () => {
  await renderComponent(<TextField label="Email" error="Enter an address" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter an address');
});

it('masks a secure field', async () => {
  await renderComponent(<TextField label="Passphrase" isSecure />);

  expect(screen.getByLabelText('Passphrase')).toHaveProp('secureTextEntry', true);
});

it('reveals a secure field on request', async () => {
  await renderComponent(<TextField label="Passphrase" isSecure />);

  fireEvent.press(screen.getByRole('button', { name: 'Show what you typed' }));

  expect(screen.getByLabelText('Passphrase')).toHaveProp('secureTextEntry', false);
});
