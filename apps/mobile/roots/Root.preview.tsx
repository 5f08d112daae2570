import '@/lib/preview/bridge';

export { PhoneApp as Root } from './PhoneApp';
