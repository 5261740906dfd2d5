import { renderAsync } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { ToastProvider } from '../src/components/ToastProvider';
import { i18n } from '../src/locales/i18n';

function Providers({ children }: { children: ReactNode }) {
  return (
    <I18nextProvider i18n={i18n}>
      <ToastProvider>{children}</ToastProvider>
    </I18nextProvider>
  );
}

/** Renders a shared component with translations and toasts, once its icon font has loaded. */
export function renderComponent(element: ReactElement) {
  return renderAsync(element, { wrapper: Providers });
}
