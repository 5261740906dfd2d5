import type { ReactNode } from 'react';

import { FormScreen } from '../../components/FormScreen';
import { Header } from '../../components/Header';
import { useBackLink } from '../../navigation/use-back-link';

/** The page that stands in front of the private area while it is locked. */
export function LockPage({
  footer,
  children,
}: {
  footer?: ReactNode;
  children: ReactNode;
}): ReactNode {
  const backLink = useBackLink();
  return (
    <FormScreen background="accentSurface" header={<Header back={backLink} />} footer={footer}>
      {children}
    </FormScreen>
  );
}
