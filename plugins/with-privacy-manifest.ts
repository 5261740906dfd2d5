import type { ConfigPlugin } from 'expo/config-plugins';

/** What the server stores for an account. None of it serves tracking, analytics or advertising. */
const COLLECTED_DATA_TYPES = [
  'AudioData',
  'EmailAddress',
  'OtherUserContent',
  'PhotosorVideos',
  // The activity log and the last-viewed times of shared items.
  'ProductInteraction',
  'PurchaseHistory',
  'UserID',
];

/** Apple's reason codes for each category of required-reason API. */
const REASONS_BY_API_CATEGORY = {
  // Shows free space to the user, and checks it before writing a file.
  DiskSpace: ['85F4.1', 'E174.1'],
  // Reads the dates of the app's own files and of those that the user picked.
  FileTimestamp: ['C617.1', '3B52.1'],
  // Measures elapsed time.
  SystemBootTime: ['35F9.1'],
  // Reads the app's own preferences and those of its app group.
  UserDefaults: ['CA92.1', '1C8F.1'],
};

export const withPrivacyManifest: ConfigPlugin = (config) => ({
  ...config,
  ios: {
    ...config.ios,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
    },
  },
});
