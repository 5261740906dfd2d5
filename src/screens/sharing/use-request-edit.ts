import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/ToastProvider';
import { hasPendingRequest } from '../../services/sharing/share';
import { useRequestEditMutation } from '../../state/share-mutations';
import { useErrorToast } from '../common/use-error-toast';

export function useRequestEdit(): { requestEdit: (itemId: string) => void; isPending: boolean } {
  const { t } = useTranslation('sharing');
  const showToast = useToast();
  const showError = useErrorToast();
  const { mutateAsync, isPending } = useRequestEditMutation();

  async function sendRequest(itemId: string) {
    const share = await mutateAsync(itemId);
    showToast(
      hasPendingRequest(share)
        ? { message: t('ownRequest.alreadySent'), tone: 'neutral' }
        : { message: t('ownRequest.sent', { email: share.ownerEmail }) },
    );
  }

  return { requestEdit: (itemId) => void sendRequest(itemId).catch(showError), isPending };
}
