import { act, screen } from '@testing-library/react-native';

import { fillField, pressControl, renderApp } from './render-app';
import type { TestPhone } from './test-phone';
import type { ConnectionType } from '../src/interfaces/network-monitor';

const MENU_LABEL_PREFIX = /^More for (?!this folder)/;

export async function openFiles(phone: TestPhone) {
  await renderApp(phone);
  await pressControl('Files', 'tab');
}

/** Returns the names of the rows or cells on screen, in order. */
export function listShownNames() {
  return screen
    .queryAllByLabelText(MENU_LABEL_PREFIX)
    .map(({ props }) => props.accessibilityLabel.replace(MENU_LABEL_PREFIX, ''));
}

export async function chooseItemAction(name: string, actionLabel: string) {
  await pressControl(`More for ${name}`);
  await pressControl(actionLabel);
}

export async function renameItem(name: string, newName: string) {
  await chooseItemAction(name, 'Rename');
  await fillField('Name', newName);
  await pressControl('Save');
}

export async function setConnectionType(phone: TestPhone, connectionType: ConnectionType) {
  await act(async () => phone.adapters.networkMonitor.setConnectionType(connectionType));
}
