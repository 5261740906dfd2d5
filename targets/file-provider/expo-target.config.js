const APP_GROUPS = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'file-provider',
  name: 'TuckawayFileProvider',
  displayName: config.name,
  deploymentTarget: '16.4',
  frameworks: ['CryptoKit', 'FileProvider', 'Security'],
  // plugins/with-file-provider.ts defines both groups.
  entitlements: {
    [APP_GROUPS]: config.ios.entitlements[APP_GROUPS],
    'keychain-access-groups': [config.ios.infoPlist.SharedKeychainGroup],
  },
});
