import type { ReactNode } from 'react';

import { ContentFailureState } from './ContentFailureState';
import { PageProgress } from './PageProgress';
import { TextEditor } from './TextEditor';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollArea } from '../../components/ScrollArea';
import type { MainScreenProps } from '../../navigation/routes';
import { useBackLink } from '../../navigation/use-back-link';
import { loadTextFile } from '../../services/viewer/text-editing';
import { useViewerContent } from '../../state/viewer-content';

export function TextEditorScreen({ navigation, route }: MainScreenProps<'TextEditor'>): ReactNode {
  const { file } = route.params;
  const backLink = useBackLink();
  const state = useViewerContent((loader, options) => loadTextFile(loader, file, options));

  if (state.status === 'ready') return <TextEditor file={file} savedContent={state.content} />;
  return (
    <Screen header={<Header back={backLink} title={file.name} />}>
      {state.status === 'loading' ? (
        <PageProgress />
      ) : (
        <ScrollArea>
          <ContentFailureState
            error={state.error}
            onRetry={() => navigation.replace('TextEditor', { file })}
          />
        </ScrollArea>
      )}
    </Screen>
  );
}
