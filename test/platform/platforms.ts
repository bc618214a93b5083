import { Platform } from 'react-native';

export const IS_ANDROID = Platform.OS === 'android';

/** Declares the tests only under the Jest project of `platform`. */
export function describeOnPlatform(platform, declareTests) {
  if (Platform.OS === platform) describe(`on ${platform}`, declareTests);
}

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}
