import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { ScrollView } from 'react-native';

import { EditRequests } from './EditRequests';
import { type Invitation, InvitationForm } from './InvitationForm';
import { MemberList } from './MemberList';
import { OwnEditRequest } from './OwnEditRequest';
import { hasErrorCode } from '../../api/errors';
import { ListSkeleton } from '../../components/Skeleton';
import type { FileItem } from '../../services/files/file-item';
import { useIsOnline } from '../../state/device';
import { useItemSharesQuery } from '../../state/shares';
import { QueryErrorState } from '../common/QueryErrorState';

interface PeopleTabProps {
  item: FileItem;
  invitationForm: UseFormReturn<Invitation>;
}

export function PeopleTab({ item, invitationForm }: PeopleTabProps): ReactNode {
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
      {shares && <MemberList item={item} shares={shares} />}
      {shares && isViewer && <OwnEditRequest itemId={item.id} shares={shares} />}
      {isPending && <ListSkeleton rowCount={2} />}
      {!shares && error && isOnline && <QueryErrorState error={error} refetch={refetch} />}
    </ScrollView>
  );
}
