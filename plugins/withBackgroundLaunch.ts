import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

/**
 * A debug build leaves the start to the development launcher. `RCTDevMenuConfiguration.default()`
 * is nil in a release build, and Swift would trap when passing it as a non-optional argument.
 */
const START_HOST_SOURCE = `#if !DEBUG
    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: RCTDevMenuConfiguration())
#endif`;

/** RCTAppearance reads the theme when the host starts, and only a root view reports changes. */
const REFRESH_THEME_SOURCE = `  public override func applicationWillEnterForeground(_ application: UIApplication) {
    super.applicationWillEnterForeground(application)
    guard let traitCollection = window?.traitCollection else { return }
    NotificationCenter.default.post(
      name: Notification.Name("RCTUserInterfaceStyleDidChangeNotification"),
      object: nil,
      userInfo: ["traitCollection": traitCollection])
  }`;

/**
 * Starts JavaScript when HealthKit or the periodic task launches the app. With the scene life
 * cycle, Expo starts it only when a scene connects. A scene that connects later reuses the host.
 */
const withBackgroundLaunch: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    for (const insertion of [
      {
        tag: 'start-host',
        newSrc: START_HOST_SOURCE,
        anchor: /return super\..*didFinishLaunching/,
      },
      { tag: 'refresh-theme', newSrc: REFRESH_THEME_SOURCE, anchor: /\/\/ Linking API/ },
    ]) {
      const src = modConfig.modResults.contents;
      const result = CodeGenerator.mergeContents({ ...insertion, src, offset: 0, comment: '//' });
      modConfig.modResults.contents = result.contents;
    }
    return modConfig;
  });

export default withBackgroundLaunch;
