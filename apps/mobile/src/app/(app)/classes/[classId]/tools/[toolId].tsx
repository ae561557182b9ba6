export { ToolRoute as default } from '@/features/toolHost/ToolRoute';
export { RecoveryScreen as ErrorBoundary } from '@/components/ErrorScreens';
