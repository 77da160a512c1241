/** The localStorage keys of the browser preview. Browser tests set both before the app loads. */
export const SESSION_STORAGE_KEY = 'hoopfed.dev.session';
export const API_URL_STORAGE_KEY = 'hoopfed.dev.apiUrl';
