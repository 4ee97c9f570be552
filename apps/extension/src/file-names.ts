/** Files in the built extension that the manifest, the build and the background all refer to. */
export const BACKGROUND_SCRIPT_FILE = 'background.js'
export const CONTENT_SCRIPT_FILE = 'content.js'
export const POPUP_FILE = 'popup.html'
