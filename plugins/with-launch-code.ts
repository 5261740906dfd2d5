import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

interface LaunchCode {
  /** Marks the generated block, so that a second prebuild replaces it. */
  tag: string;
  swiftSource: string;
}

/** Inserts statements at the end of `application(_:didFinishLaunchingWithOptions:)`. */
export const withLaunchCode: ConfigPlugin<LaunchCode> = (config, { tag, swiftSource }) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag,
      src: modConfig.modResults.contents,
      newSrc: swiftSource,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
