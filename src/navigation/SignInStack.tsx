import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { SignInStackParams } from './routes';
import { CodeScreen } from '../screens/sign-in/CodeScreen';
import { EmailScreen } from '../screens/sign-in/EmailScreen';

const Stack = createNativeStackNavigator<SignInStackParams>();

export function SignInStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Email" component={EmailScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </Stack.Navigator>
  );
}
