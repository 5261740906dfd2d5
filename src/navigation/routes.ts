import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Schemas } from '../api/types';
import type { StorageCategory } from '../services/phone-storage/storage-breakdown';
import type { CloudItem, LibraryItem } from '../services/viewer/viewer-item';
import type { CleanupCategory } from '../state/cleanup';

export type SignInStackParams = {
  Email: undefined;
  Code: { email: string };
};

export type OnboardingStackParams = {
  PhotoAccessStep: undefined;
  AlbumsStep: undefined;
  ConditionsStep: undefined;
  NotificationsStep: undefined;
};

/** Everything but `folderId` is shown only until the folder's details have loaded. */
export interface FolderParams {
  folderId: string;
  name: string;
  role?: Schemas['Role'];
  ancestors?: Schemas['Breadcrumb'][];
}

export type FilesStackParams = {
  /** Without params it shows the root folder. */
  Folder: FolderParams | undefined;
};

export type SharedStackParams = FilesStackParams & {
  SharedItems: undefined;
};

export type TabParams = {
  Home: undefined;
  Files: NavigatorScreenParams<FilesStackParams> | undefined;
  Photos: undefined;
  Shared: NavigatorScreenParams<SharedStackParams> | undefined;
  Settings: undefined;
};

/** The signed-in app. Every screen after `Tabs` covers the tab bar. */
export type MainStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Account: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
  OtherApps: undefined;
  Backup: undefined;
  Cleanup: { category?: CleanupCategory } | undefined;
  CleanupRun: undefined;
  PhoneStorage: undefined;
  PhoneStorageCategory: { category: StorageCategory };
  CloudDuplicates: undefined;
  CloudStorage: undefined;
  Downloads: undefined;
  LargestFiles: { category?: Exclude<Schemas['FileCategory'], 'folder'> };
  OfflineFolder: { folderId: string; name: string };
  Plan: undefined;
  Uploads: undefined;
  Trash: undefined;
  PrivateArea: { itemIdsToLock?: string[] } | undefined;
  Convert: { file: Schemas['FileItemResponse'] };
  TextEditor: { file: Schemas['FileItemResponse'] };
  Versions: { file: Schemas['FileItemResponse'] };
  VersionViewer: { fileName: string; fileVersion: Schemas['FileVersionResponse'] };
  Viewer: { items: (CloudItem | LibraryItem)[]; itemId: string };
  BackupItems: { listName: 'queued' | 'skipped' };
  KeepAwake: undefined;
};

export type SignInScreenProps<Name extends keyof SignInStackParams> = NativeStackScreenProps<
  SignInStackParams,
  Name
>;

export type OnboardingScreenProps<Name extends keyof OnboardingStackParams> =
  NativeStackScreenProps<OnboardingStackParams, Name>;

export type MainScreenProps<Name extends keyof MainStackParams> = NativeStackScreenProps<
  MainStackParams,
  Name
>;

export type FilesScreenProps<Name extends keyof FilesStackParams> = CompositeScreenProps<
  NativeStackScreenProps<FilesStackParams, Name>,
  MainScreenProps<'Tabs'>
>;
