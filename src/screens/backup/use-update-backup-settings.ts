import { type BackupSettings, useUpdateBackupSettingsMutation } from '../../state/backup';
import { useErrorToast } from '../common/use-error-toast';

/** Returns a function that saves `changes`, then calls `onSaved` or shows the error. */
export function useUpdateBackupSettings(): (
  changes: Partial<BackupSettings>,
  onSaved?: () => void,
) => void {
  const updateSettings = useUpdateBackupSettingsMutation();
  const showError = useErrorToast();
  return (changes, onSaved) =>
    updateSettings.mutate(changes, { onSuccess: onSaved, onError: showError });
}
