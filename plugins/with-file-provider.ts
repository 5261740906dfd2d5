import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const PROVIDER_CLASS = 'app.tuckaway.fileprovider.CloudDocumentsProvider';

/** Expo's manifest type leaves out the `provider` element. */
type ManifestApplication = AndroidConfig.Manifest.ManifestApplication & {
  provider?: { $: Record<string, string> }[];
};

const withDocumentsProvider: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const provider = {
      $: {
        'android:name': PROVIDER_CLASS,
        'android:authorities': '${applicationId}.documents',
        'android:exported': 'true',
        'android:grantUriPermissions': 'true',
        // Only the system holds it, so another app can read just the files that the user picks.
        'android:permission': 'android.permission.MANAGE_DOCUMENTS',
      },
      'intent-filter': [
        { action: [{ $: { 'android:name': 'android.content.action.DOCUMENTS_PROVIDER' } }] },
      ],
    };
    const application: ManifestApplication = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults,
    );
    const otherProviders = (application.provider ?? []).filter(
      (element) => element.$['android:name'] !== PROVIDER_CLASS,
    );
    application.provider = [...otherProviders, provider];
    return modConfig;
  });

/** Edits the static config, because targets/file-provider/expo-target.config.js reads it. */
const withSharedGroups: ConfigPlugin = (config) => {
  const bundleIdentifier = config.ios?.bundleIdentifier;
  const appKeychainGroup = `$(AppIdentifierPrefix)${bundleIdentifier}`;
  const sharedKeychainGroup = `${appKeychainGroup}.shared`;
  config.ios = {
    ...config.ios,
    infoPlist: { ...config.ios?.infoPlist, SharedKeychainGroup: sharedKeychainGroup },
    entitlements: {
      ...config.ios?.entitlements,
      'com.apple.security.application-groups': [`group.${bundleIdentifier}`],
      // The first group is the default, which keeps the app's other secrets from the extension.
      'keychain-access-groups': [appKeychainGroup, sharedKeychainGroup],
    },
  };
  return config;
};

/**
 * Declares Android's DocumentsProvider, and the groups that the iOS app shares with its extension.
 * The @bacons/apple-targets plugin adds the extension itself.
 */
export const withFileProvider: ConfigPlugin = (config) =>
  withSharedGroups(withDocumentsProvider(config));
