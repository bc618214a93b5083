import { create } from 'zustand';

interface PreviewState {
  areWritesFailing: boolean;
  isOpenInAnotherTab: boolean;
  isSystemSettingsOpen: boolean;
}

export const usePreviewState = create<PreviewState>(() => ({
  areWritesFailing: false,
  isOpenInAnotherTab: false,
  isSystemSettingsOpen: false,
}));
