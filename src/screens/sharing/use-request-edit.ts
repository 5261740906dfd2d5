import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/ToastProvider';
import { useRequestEditMutation } from '../../state/share-mutations';
import { useErrorToast } from '../common/use-error-toast';

export function useRequestEdit(): { requestEdit: (itemId: string) => void; isPending: boolean } {
  const { t } = useTranslation('sharing');
  const showToast = useToast();
  const showError = useErrorToast();
  const { mutateAsync, isPending } = useRequestEditMutation();

  async function sendRequest(itemId: string) {
    const { ownerEmail } = await mutateAsync(itemId);
    showToast({ message: t('ownRequest.sent', { email: ownerEmail }) });
  }

  return { requestEdit: (itemId) => void sendRequest(itemId).catch(showError), isPending };
}
