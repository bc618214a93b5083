import type { Appearance, DeviceLocale } from '@/domain/model';

export type HapticKind = 'tap' | 'success';
/** `exactAlarms` and `battery` exist only on Android. */
export type SettingsPage = 'notifications' | 'exactAlarms' | 'battery';

export interface Device {
  appVersion: string;
  getLocale(): DeviceLocale;
  playHaptic(kind: HapticKind): void;
  /** Speaks `message` if a screen reader is running. */
  announceMessage(message: string): void;
  /** How long to show a timed control: `defaultMs`, or longer for assistive technology. */
  getAccessibleTimeout(defaultMs: number): Promise<number>;
  /** Themes what the system draws: pickers, the keyboard and the window behind the app. */
  applyAppearance(appearance: Appearance, backgroundColor: string): void;
  openSystemSettings(page: SettingsPage): Promise<void>;
  /** Calls `listener` each time the app returns to the foreground. */
  onResume(listener: () => void): void;
  /** Calls `listener` at least once each time the app leaves the foreground. */
  onPause(listener: () => void): void;
  isInBackground(): boolean;
  /** The device's IANA zone if `Date` still uses one that the device has left, otherwise `null`. */
  getChangedTimeZone(): string | null;
  restartApp(): Promise<void>;
}
