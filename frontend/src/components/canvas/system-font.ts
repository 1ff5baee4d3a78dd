import { Platform } from 'react-native';

/** The `fontFamily` of SVG text in the system font. Browsers default to a serif there. */
export const SYSTEM_FONT = Platform.select({
  web: '-apple-system, "Segoe UI", Roboto, Helvetica, sans-serif',
});
