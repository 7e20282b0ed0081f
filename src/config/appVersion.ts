/** A test keeps this equal to `version` in package.json, which the bundle does not include. */
export const APP_VERSION = '1.0.0';
