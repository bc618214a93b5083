export { RenderErrorScreen as ErrorBoundary } from '@/features/shell/RenderErrorScreen';
export { RootLayout as default } from '@/features/shell/RootLayout';

// A page opened by a link has the tabs beneath it, so Back always has a destination.
export const unstable_settings = { anchor: '(tabs)' };
