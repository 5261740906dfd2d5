import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** The screens of the unlocked private area. Locking unmounts the stack with all its params. */
export type PrivateStackParams = {
  /** Without params it shows the root. */
  LockedFolder: { folderId: string; name: string } | undefined;
  LockedViewer: { folderId: string | null; itemId: string };
  LockedTrash: undefined;
  Locking: { itemIds: string[] };
  ChangePassphrase: undefined;
};

export type PrivateScreenProps<Name extends keyof PrivateStackParams> = NativeStackScreenProps<
  PrivateStackParams,
  Name
>;
