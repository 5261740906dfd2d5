import { t } from 'i18next';

import type { PrivateStackParams } from './private-routes';
import type { MainStackParams, SharedStackParams, SignInStackParams, TabParams } from './routes';

type AppParams = MainStackParams &
  PrivateStackParams &
  SharedStackParams &
  SignInStackParams &
  TabParams;

/** A nested navigator has no `state` until the first navigation inside it. */
export type AppRoute = {
  [Name in keyof AppParams]: {
    name: Name;
    params: AppParams[Name];
    state?: { index?: number; routes: AppRoute[] };
  };
}[keyof AppParams];

const TITLE_KEYS = {
  Account: 'account:title',
  Backup: 'backup:title',
  ChangePassphrase: 'privateArea:change.title',
  Cleanup: 'cleanup:title',
  CleanupRun: 'cleanup:title',
  CloudDuplicates: 'cloudStorage:duplicates.title',
  CloudStorage: 'cloudStorage:title',
  Code: 'signIn:code.title',
  Convert: 'convert:title',
  DeleteAccount: 'account:delete.title',
  Downloads: 'downloads:title',
  Email: 'navigation:signIn',
  Files: 'navigation:tabs.Files',
  Home: 'navigation:tabs.Home',
  KeepAwake: 'backup:title',
  LockedTrash: 'privateArea:trash.title',
  LockedViewer: 'navigation:viewer',
  Locking: 'privateArea:title',
  OtherApps: 'settings:otherApps.title',
  PhoneStorage: 'phoneStorage:title',
  Photos: 'navigation:tabs.Photos',
  Plan: 'plan:title',
  Privacy: 'settings:privacy.title',
  PrivateArea: 'privateArea:title',
  Settings: 'navigation:tabs.Settings',
  Shared: 'navigation:tabs.Shared',
  SharedItems: 'navigation:tabs.Shared',
  Tabs: 'navigation:tabs.Home',
  Trash: 'files:trash.title',
  Uploads: 'transfers:title',
  Versions: 'versions:title',
  VersionViewer: 'navigation:viewer',
  Viewer: 'navigation:viewer',
} as const;

/** The name of the screen that `route` shows. */
export function getRouteTitle(route: AppRoute): string {
  const nestedRoute = route.state?.routes[route.state.index ?? 0];
  // The name of a locked folder must not appear outside the private area.
  if (nestedRoute && route.name !== 'PrivateArea') return getRouteTitle(nestedRoute);

  switch (route.name) {
    case 'BackupItems':
      return t(`backup:lists.${route.params.listName}.title`);
    case 'Folder':
      return route.params?.name ?? t('files:title');
    case 'LargestFiles':
      return route.params.category
        ? t(`cloudStorage:categories.${route.params.category}`)
        : t('cloudStorage:largest.title');
    case 'LockedFolder':
      return route.params?.name ?? t('privateArea:title');
    case 'OfflineFolder':
      return route.params.name;
    case 'PhoneStorageCategory':
      return t(`phoneStorage:categories.${route.params.category}.name`);
    case 'TextEditor':
      return route.params.file.name;
    default:
      return t(TITLE_KEYS[route.name]);
  }
}
