import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

interface LeaveGuard {
  isAsking: boolean;
  confirmLeaving: () => void;
  cancelLeaving: () => void;
}

/** While `isEnabled`, holds back any navigation that would close the screen until it is confirmed. */
export function useLeaveGuard(isEnabled: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  return {
    isAsking: blockedAction !== null,
    confirmLeaving: () => blockedAction && navigation.dispatch(blockedAction),
    cancelLeaving: () => setBlockedAction(null),
  };
}
