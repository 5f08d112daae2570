export const serverUrl: string = window.location.origin;

// Frames of one origin share their storage, so each preview phone is named in its address.
const phone = new URLSearchParams(window.location.search).get('phone');

export const storagePrefix: string = phone ? `dpr-${encodeURIComponent(phone)}.` : 'dpr.';
