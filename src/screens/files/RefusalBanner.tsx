import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Banner } from '../../components/Banner';
import { useRefusals } from '../../state/file-mutations';
import { useAccount } from '../../state/services-context';
import { useErrorToast } from '../common/use-error-toast';

/** Explains the changes that the server refused, one at a time, until each is dismissed. */
export function RefusalBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation(['files', 'errors']);
  const { mutationQueue } = useAccount();
  const showError = useErrorToast();
  const [refusal] = useRefusals();
  if (!refusal) return null;

  const { type, code, firstItemName: name, itemCount: count, newName } = refusal;
  return (
    <View style={style}>
      <Banner
        tone="danger"
        title={t(`refusal.${type}`, { name, count, newName })}
        message={
          code === 'not_found'
            ? t('refusal.missing')
            : t([`errors:api.${code}`, 'errors:api.unknown'])
        }
        action={{
          label: t('refusal.dismiss'),
          onPress: () => void mutationQueue.dismissRefusal(refusal).catch(showError),
        }}
      />
    </View>
  );
}
