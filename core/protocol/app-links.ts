// The values are in JSON because frontend/app.config.ts reads them too, and cannot import TypeScript.
import appLinks from './app-links.json';

/** The iOS bundle identifier and the Android package name. */
export const APP_ID = appLinks.appId;

/** The app screen that a sign-in link opens. The fragment holds `email` and `code`. */
export const SIGN_IN_LINK_PATH = appLinks.paths.signIn;

/** The app screen that invitation links open. The fragment of a shared link holds `secret`. */
export const INVITATIONS_PATH = appLinks.paths.invitations;

/** The server's paths that open in the installed app. All others, such as websites, stay in the browser. */
export const APP_LINK_PATHS = Object.values(appLinks.paths);
