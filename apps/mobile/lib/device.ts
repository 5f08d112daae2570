import Constants from 'expo-constants';

/** Set by `DPR_SERVER_URL` when the app is built. */
export const serverUrl: string = Constants.expoConfig?.extra?.serverUrl;

export const storagePrefix: string = 'dpr.';
