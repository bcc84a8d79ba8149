export { RecoveryScreen as ErrorBoundary } from '@/ui/root/RecoveryScreen';
export { RootLayout as default } from '@/ui/root/RootLayout';

/** A deep link opens on top of the Scanner, so that Back leads there. */
export const unstable_settings = { anchor: 'index' };
