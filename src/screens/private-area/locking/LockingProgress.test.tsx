import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act } from '@testing-library/react-native';

import { LockingProgress } from './LockingProgress';
import { renderComponent } from '../../../../test/render-component';

const Stack = createNativeStackNavigator();
const PROGRESS = { fraction: 0.5, finishedCount: 0, totalCount: 1 };

async function renderStep(onCancel?: () => void) {
  const navigation = createNavigationContainerRef();
  const initialState = { routes: [{ name: 'Files' }, { name: 'Locking' }] };
  await renderComponent(
    <NavigationContainer ref={navigation} initialState={initialState}>
      <Stack.Navigator>
        <Stack.Screen name="Files">{() => null}</Stack.Screen>
        <Stack.Screen name="Locking">
          {() => <LockingProgress title="Locking" progress={PROGRESS} onCancel={onCancel} />}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  return navigation;
}

it('ignores going back in a step that cannot be canceled', async () => {
  const navigation = await renderStep();

  await act(async () => navigation.goBack());

  expect(navigation.getCurrentRoute().name).toBe('Locking');
});

it('goes back from a step that can be canceled', async () => {
  const navigation = await renderStep(jest.fn());

  await act(async () => navigation.goBack());

  expect(navigation.getCurrentRoute().name).toBe('Files');
});
