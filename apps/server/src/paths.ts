import { fileURLToPath } from 'node:url';

// The package keeps the checkout's layout, so these hold in both.
const beside = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

export const BUNDLED_CITY_DIR = beside('../city');
export const APP_DIR = beside('../../mobile/dist');
