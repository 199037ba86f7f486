import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

const { assignColorValue } = AndroidConfig.Colors;
const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;
const name = 'colorAccent';

/** Colours Android's date and time dialogs and text selection, which default to teal. */
const withAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, colors) => {
  config = withAndroidColors(config, (modConfig) => {
    modConfig.modResults = assignColorValue(modConfig.modResults, { name, value: colors.light });
    return modConfig;
  });
  config = withAndroidColorsNight(config, (modConfig) => {
    modConfig.modResults = assignColorValue(modConfig.modResults, { name, value: colors.dark });
    return modConfig;
  });
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = assignStylesValue(modConfig.modResults, {
      add: true,
      parent: getAppThemeGroup(),
      name,
      value: `@color/${name}`,
    });
    return modConfig;
  });
};

export default withAccentColor;
