export { RenderErrorScreen as ErrorBoundary } from '@/screens/errors/RenderErrorScreen';
export { RootLayout as default } from '@/shell/RootLayout';

// A page opened by a link has the tabs beneath it, so Back always has a destination.
export const unstable_settings = { anchor: '(tabs)' };
