import { fireEventAsync, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import { PromptDialog } from './PromptDialog';
import { renderComponent } from '../../test/render-component';

function RenamePrompt(props: Partial<ComponentProps<typeof PromptDialog>>) {
  return (
    <PromptDialog
      isVisible
      title="Rename"
      label="Name"
      confirmLabel="Save"
      onClose={jest.fn()}
      onSubmit={jest.fn()}
      {...props}
    />
  );
}

async function submitText(text: string) {
  await fireEventAsync.changeText(screen.getByLabelText('Name'), text);
  await fireEventAsync(screen.getByLabelText('Name'), 'submitEditing');
}

it('submits the trimmed text from the confirm button', async () => {
  const onSubmit = jest.fn();
  await renderComponent(<RenamePrompt onSubmit={onSubmit} />);

  await fireEventAsync.changeText(screen.getByLabelText('Name'), ' Trips ');
  await fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));

  expect(onSubmit).toHaveBeenCalledWith('Trips');
});

it('submits secure text exactly as typed', async () => {
  const onSubmit = jest.fn();
  await renderComponent(<RenamePrompt onSubmit={onSubmit} isSecure />);

  await submitText(' secret ');

  expect(onSubmit).toHaveBeenCalledWith(' secret ');
});

it('does not submit blank text', async () => {
  const onSubmit = jest.fn();
  await renderComponent(<RenamePrompt onSubmit={onSubmit} />);

  await submitText('  ');

  expect(onSubmit).not.toHaveBeenCalled();
});

it('shows the validation message instead of submitting', async () => {
  const onSubmit = jest.fn();
  await renderComponent(<RenamePrompt onSubmit={onSubmit} validate={() => 'No slashes'} />);

  await submitText('a/b');

  expect(screen.getByRole('alert')).toHaveTextContent('No slashes');
  expect(onSubmit).not.toHaveBeenCalled();
});

it('keeps the typed text when the submission fails', async () => {
  await renderComponent(<RenamePrompt />);
  await submitText('Trips');

  await screen.rerenderAsync(<RenamePrompt error="That name is taken" />);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Trips');
});

it('starts from the initial value each time it opens', async () => {
  await renderComponent(<RenamePrompt initialValue="Trips" />);
  await submitText('Holidays');
  await screen.rerenderAsync(<RenamePrompt initialValue="Trips" isVisible={false} />);

  await screen.rerenderAsync(<RenamePrompt initialValue="Trips" />);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Trips');
});
