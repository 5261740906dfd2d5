import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { EditRequests } from './EditRequests';
import { type Invitation, InvitationForm } from './InvitationForm';
import { MemberList } from './MemberList';
import { OwnEditRequest } from './OwnEditRequest';
import { hasErrorCode } from '../../api/errors';
import { ListSkeleton } from '../../components/Skeleton';
import type { FileItem } from '../../services/files/file-item';
import { useIsOnline } from '../../state/device';
import { getErrorMessage } from '../../state/error-messages';
import { useItemSharesQuery } from '../../state/shares';
import { BANNER_STYLE } from '../common/banner-style';
import { RetryBanner } from '../common/RetryBanner';

interface PeopleTabProps {
  item: FileItem;
  invitationForm: UseFormReturn<Invitation>;
}

export function PeopleTab({ item, invitationForm }: PeopleTabProps): ReactNode {
  const { t } = useTranslation('sharing');
  const isOnline = useIsOnline();
  const { data, error, isPending, refetch } = useItemSharesQuery(item.id);
  const shares = hasErrorCode(error, 'not_found') ? undefined : data;
  const isOwner = item.role === 'owner';
  // `item.role` is a snapshot, and the owner can approve a request while the sheet is open.
  const isViewer = !isOwner && shares?.every(({ role }) => role === 'viewer');

  return (
    <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
      {isOwner && shares && <EditRequests shares={shares} />}
      {isOwner && <InvitationForm item={item} form={invitationForm} />}
      {shares && isViewer && <OwnEditRequest itemId={item.id} shares={shares} />}
      {shares && <MemberList item={item} shares={shares} />}
      {isPending && <ListSkeleton rowCount={2} />}
      {!shares && error && isOnline && (
        <View style={BANNER_STYLE}>
          <RetryBanner
            title={t('sheet.accessFailed')}
            message={getErrorMessage(error)}
            onRetry={refetch}
          />
        </View>
      )}
    </ScrollView>
  );
}
