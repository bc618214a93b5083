import { setNow, setTimeZone } from '../../support/clock';
import { flushPromises, IS_ANDROID } from '../platforms';
import { createNativeModules, serializeRequest, TASK_EVENT } from './nativeNotifications';
import { getNextFiringMs } from './nativeTriggers';

const ANDROID_IMPORTANCE_NONE = 2;
const IOS_PENDING_LIMIT = 64;
const BODY_ACTION = {
  identifier: 'expo.modules.notifications.actions.DEFAULT',
  options: { opensAppToForeground: true },
};

/** The operating system's notification state, which outlives a launch of the app. */
export class FakeNotificationSystem {
  androidApiLevel = 34;
  isExpoGo = false;

  acceptsPrompt = true;
  promptCount = 0;
  iosAuthorization = 'notDetermined';
  isAndroidGranted = false;
  isAndroidAppBlocked = false;

  channels = new Map();
  categories = new Map();
  taskName = null;
  setupCalls = [];
  failingSetupCall = null;

  pending = new Map();
  delivered = new Map();
  bannerIds = [];
  lastResponse = null;

  /** `null` while the app is closed. */
  nativeModules = null;
  isAppInForeground = false;
  queuedTaskEvents = [];
  runningTaskCount = 0;

  /** Starts a new JavaScript runtime with the libraries' real code, and returns its scheduler. */
  launchApp(handler = async () => {}) {
    jest.resetModules();
    jest.doMock('expo', () => ({ isRunningInExpoGo: () => this.isExpoGo }));
    this.nativeModules = createNativeModules(this);
    Object.assign(globalThis.expo.modules, this.nativeModules);

    const { createNotificationScheduler } = jest.requireActual(
      '../../../platform/notifications/scheduler',
    );
    const scheduler = createNotificationScheduler();
    scheduler.onAction(handler);
    this.flushTaskEvents();
    return scheduler;
  }

  closeApp() {
    this.nativeModules = null;
    this.lastResponse = null;
    this.isAppInForeground = false;
  }

  allowInSettings() {
    this.iosAuthorization = 'authorized';
    this.isAndroidGranted = true;
  }

  blockChannel() {
    this.channels.get('reminders').importance = ANDROID_IMPORTANCE_NONE;
  }

  armRequest(request) {
    const isNew = !this.pending.has(request.identifier);
    if (!IS_ANDROID && isNew && this.pending.size >= IOS_PENDING_LIMIT) return;
    this.pending.set(request.identifier, {
      ...request,
      fireAtMs: getNextFiringMs(request.trigger),
    });
  }

  /** Both systems work out each trigger's next firing again when they start. */
  reboot() {
    this.closeApp();
    this.rearmRequests();
  }

  /** An Android alarm is an instant, and expo-notifications does not listen for zone changes. */
  changeTimeZone(timeZone) {
    setTimeZone(timeZone);
    if (!IS_ANDROID) this.rearmRequests();
  }

  rearmRequests() {
    for (const request of this.pending.values()) this.armRequest(request);
  }

  /** Moves the clock to `timestamp` without running the app. Returns the requests that fired. */
  advanceTo(timestamp) {
    const endMs = new Date(timestamp).getTime();
    const firedRequests = [];
    for (;;) {
      const [next] = [...this.pending.values()].sort(
        (first, second) => first.fireAtMs - second.fireAtMs,
      );
      if (!next || next.fireAtMs > endMs) break;
      // A delivery takes time. Android would otherwise set the alarm for the same instant again.
      setNow(next.fireAtMs + 1);
      firedRequests.push(next);
      this.fireTrigger(next.identifier);
    }
    setNow(Math.max(endMs, Date.now()));
    return firedRequests;
  }

  fireTrigger(identifier) {
    const request = this.pending.get(identifier);
    if (request.trigger.type === 'date') this.pending.delete(identifier);
    else this.armRequest(request);
    this.receiveRequest(request);
  }

  pressBody(identifier) {
    return this.sendResponse(identifier, BODY_ACTION);
  }

  pressButton(identifier, title) {
    const { actions } = this.delivered.get(identifier);
    return this.sendResponse(
      identifier,
      actions.find(({ buttonTitle }) => buttonTitle === title),
    );
  }

  recordSetupCall(name) {
    this.setupCalls.push(name);
    if (name === this.failingSetupCall) throw new Error(`Setup call failed: name=${name}`);
  }

  receiveRequest(request) {
    const notification = {
      request: serializeRequest(request),
      date: IS_ANDROID ? Date.now() : Date.now() / 1000,
    };
    const actions = this.categories.get(request.content.categoryIdentifier) ?? [];
    this.delivered.set(request.identifier, { ...request, notification, actions });
    if (!this.isAppInForeground) return;
    this.nativeModules.ExpoNotificationsHandlerModule.emit('onHandleNotification', {
      id: request.identifier,
      notification,
    });
  }

  dismissNotification(identifier) {
    this.delivered.delete(identifier);
  }

  sendResponse(identifier, action) {
    const { notification } = this.delivered.get(identifier);
    const response = { actionIdentifier: action.identifier, notification };
    const isAndroidButton = IS_ANDROID && action !== BODY_ACTION;

    if (!isAndroidButton) this.dismissNotification(identifier);
    if (isAndroidButton && !this.isAppInForeground && this.taskName) {
      this.runningTaskCount += 1;
      this.queuedTaskEvents.push({ data: response, executionInfo: { taskName: this.taskName } });
    }
    if (action.options?.opensAppToForeground ?? IS_ANDROID) this.isAppInForeground = true;

    this.lastResponse = response;
    if (this.nativeModules) {
      this.nativeModules.ExpoNotificationsEmitter.emit(
        'onDidReceiveNotificationResponse',
        response,
      );
      this.flushTaskEvents();
    }
    return flushPromises();
  }

  flushTaskEvents() {
    for (const event of this.queuedTaskEvents.splice(0)) {
      this.nativeModules.ExpoTaskManager.emit(TASK_EVENT, event);
    }
  }
}
