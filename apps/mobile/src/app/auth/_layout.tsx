export { HeaderlessStack as default } from '@/features/shell/HeaderlessStack';

export const unstable_settings = { anchor: 'sign-in' };
