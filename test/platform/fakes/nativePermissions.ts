// Fakes of ExpoNotificationPermissionsModule. `system.acceptsPrompt` is the user's answer.

const IOS_STATUS_CODES = { notDetermined: 0, denied: 1, authorized: 2, provisional: 3 };
const IOS_GENERAL_STATUSES = { authorized: 'granted', denied: 'denied' };
const MAX_ANDROID_PROMPT_COUNT = 2;

export function createIosPermissionsModule(system) {
  async function getPermissionsAsync() {
    const status = IOS_GENERAL_STATUSES[system.iosAuthorization] ?? 'undetermined';
    return {
      status,
      granted: status === 'granted',
      canAskAgain: status !== 'denied',
      ios: { status: IOS_STATUS_CODES[system.iosAuthorization] },
    };
  }

  function requestPermissionsAsync() {
    if (system.iosAuthorization === 'notDetermined') {
      system.promptCount += 1;
      system.iosAuthorization = system.acceptsPrompt ? 'authorized' : 'denied';
    }
    return getPermissionsAsync();
  }

  return { getPermissionsAsync, requestPermissionsAsync };
}

export function createAndroidPermissionsModule(system) {
  const hasRuntimePermissions = () => system.androidApiLevel >= 33;
  const canPrompt = () => system.promptCount < MAX_ANDROID_PROMPT_COUNT;

  async function getPermissionsAsync() {
    const granted = hasRuntimePermissions() ? system.isAndroidGranted : !system.isAndroidAppBlocked;
    return {
      status: granted && !system.isAndroidAppBlocked ? 'granted' : 'denied',
      granted,
      canAskAgain: granted || (hasRuntimePermissions() && canPrompt()),
    };
  }

  function requestPermissionsAsync() {
    const needsPrompt = hasRuntimePermissions() && !system.isAndroidGranted;
    if (needsPrompt && canPrompt() && system.channels.size > 0) {
      system.promptCount += 1;
      system.isAndroidGranted = system.acceptsPrompt;
    }
    return getPermissionsAsync();
  }

  return { getPermissionsAsync, requestPermissionsAsync };
}
