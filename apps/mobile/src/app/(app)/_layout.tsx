export { SignedInLayout as default } from '@/features/shell/SignedInLayout';
export { RecoveryScreen as ErrorBoundary } from '@/components/ErrorScreens';

export const unstable_settings = { anchor: '(tabs)' };
