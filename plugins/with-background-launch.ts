import type { ConfigPlugin } from 'expo/config-plugins';

import { withLaunchCode } from './with-launch-code';

// A debug build is left out because its development launcher has to choose a bundle first.
const START_REACT_HOST = `
#if !DEBUG
    DispatchQueue.main.async {
      guard application.connectedScenes.isEmpty else { return }
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default()
      )
    }
#endif
`;

/**
 * Expo starts React Native when a scene connects, and iOS can launch the app for background work
 * without one. This starts JavaScript then too; a scene that connects later reuses the runtime.
 */
export const withBackgroundLaunch: ConfigPlugin = (config) =>
  withLaunchCode(config, { tag: 'background-launch', swiftSource: START_REACT_HOST });
