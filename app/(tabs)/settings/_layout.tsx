export { AppStack as default } from '@/components/navigation/AppStack';

export const unstable_settings = { anchor: 'index' };
export { CrashScreen as ErrorBoundary } from '@/components/states/CrashScreen';
