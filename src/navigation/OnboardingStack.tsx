import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { OnboardingStackParams } from './routes';
import { AlbumsStepScreen } from '../screens/onboarding/AlbumsStepScreen';
import { ConditionsStepScreen } from '../screens/onboarding/ConditionsStepScreen';
import { NotificationsStepScreen } from '../screens/onboarding/NotificationsStepScreen';
import { PhotoAccessStepScreen } from '../screens/onboarding/PhotoAccessStepScreen';

const Stack = createNativeStackNavigator<OnboardingStackParams>();

export function OnboardingStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="PhotoAccessStep" component={PhotoAccessStepScreen} />
      <Stack.Screen name="AlbumsStep" component={AlbumsStepScreen} />
      <Stack.Screen name="ConditionsStep" component={ConditionsStepScreen} />
      <Stack.Screen name="NotificationsStep" component={NotificationsStepScreen} />
    </Stack.Navigator>
  );
}
