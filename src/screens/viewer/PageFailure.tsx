import type { ReactNode } from 'react';

import { ContentFailureState } from './ContentFailureState';
import { PageBody } from './PageBody';
import { useViewer } from './viewer-context';

export function PageFailure({ error }: { error: unknown }): ReactNode {
  const { reloadPage, openElsewhere } = useViewer();
  return (
    <PageBody>
      <ContentFailureState error={error} onRetry={reloadPage} onOpenElsewhere={openElsewhere} />
    </PageBody>
  );
}
