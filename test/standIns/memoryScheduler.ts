import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PermissionStatus } from '@/domain/model';
import { getNextTriggerDate } from '@/domain/reminders/notifications';
import type {
  NotificationAction,
  NotificationActionHandler,
  NotificationRequest,
  NotificationText,
  ReminderScheduler,
} from '@/services/reminderScheduler';

const SYSTEM_PENDING_LIMIT = 64;

interface PendingRequest extends NotificationRequest {
  /** The next firing. */
  fireAtMs: number;
}

export interface Delivery {
  request: PendingRequest;
  /** Distinguishes two deliveries of one request. */
  deliveryNumber: number;
  isVisible: boolean;
}

/** What a phone's notification system keeps while the app is closed. */
export interface SystemState {
  permission: PermissionStatus;
  /** Soonest first. */
  pending: PendingRequest[];
  /** The latest delivery of each request, by request id. */
  deliveries: Record<string, Delivery>;
  immediateNotifications: NotificationText[];
}

export interface MemoryScheduler extends ReminderScheduler {
  system: StoreApi<SystemState>;
  /** Shows a pending notification. One that fires once stops being pending. */
  deliver(id: string): void;
  /** Shows every notification whose time has come. */
  deliverDue(): void;
  /** Presses a delivered notification. Calling it again replays the same press. */
  respond(id: string, kind: NotificationAction['kind']): Promise<void>;
  dismiss(id: string): void;
  /** The ids of the reminders that are showing. */
  listDeliveredIds(): string[];
}

export const INITIAL_SYSTEM_STATE: SystemState = {
  permission: 'undetermined',
  pending: [],
  deliveries: {},
  immediateNotifications: [],
};

export function createMemoryScheduler(initialState: Partial<SystemState> = {}): MemoryScheduler {
  const system = createStore<SystemState>(() => ({ ...INITIAL_SYSTEM_STATE, ...initialState }));
  let actionHandler: NotificationActionHandler | undefined;

  function removePendingRequests(ids: readonly string[]): void {
    system.setState(({ pending }) => ({ pending: pending.filter(({ id }) => !ids.includes(id)) }));
  }

  function putPendingRequest(request: NotificationRequest): void {
    const fireAtMs = getNextTriggerDate(request.trigger, new Date()).getTime();
    system.setState(({ pending }) => ({
      pending: [...pending.filter(({ id }) => id !== request.id), { ...request, fireAtMs }]
        .sort((first, second) => first.fireAtMs - second.fireAtMs)
        .slice(0, SYSTEM_PENDING_LIMIT),
    }));
  }

  function putDelivery(delivery: Delivery): void {
    system.setState(({ deliveries }) => ({
      deliveries: { ...deliveries, [delivery.request.id]: delivery },
    }));
  }

  function getDelivery(id: string): Delivery {
    const delivery = system.getState().deliveries[id];
    if (!delivery) throw new Error(`No delivered notification: id=${id}`);
    return delivery;
  }

  function deliver(id: string): void {
    const { pending, deliveries } = system.getState();
    const request = pending.find((candidate) => candidate.id === id);
    if (!request) throw new Error(`No pending notification: id=${id}`);

    if (request.trigger.type === 'date') removePendingRequests([id]);
    else putPendingRequest(request);
    putDelivery({
      request,
      deliveryNumber: (deliveries[id]?.deliveryNumber ?? 0) + 1,
      isVisible: true,
    });
  }

  function dismiss(id: string): void {
    putDelivery({ ...getDelivery(id), isVisible: false });
  }

  function listDeliveredIds(): string[] {
    return Object.values(system.getState().deliveries)
      .filter(({ isVisible }) => isVisible)
      .map(({ request }) => request.id);
  }

  return {
    system,
    deliver,
    dismiss,
    listDeliveredIds,

    deliverDue() {
      const dueRequests = system
        .getState()
        .pending.filter(({ fireAtMs }) => fireAtMs <= Date.now());
      for (const { id } of dueRequests) deliver(id);
    },

    async respond(id, kind) {
      const { request, deliveryNumber } = getDelivery(id);
      const { reminderId, logButton, fireAtMs } = request;
      dismiss(id);
      await actionHandler?.({
        pressId: `${id}|${deliveryNumber}|${kind}`,
        kind,
        notificationId: id,
        reminderId,
        // A notification that `deliver` shows early acts as if it had come at its time.
        deliveredAtMs: fireAtMs,
        amountMl: logButton.amountMl,
      });
    },

    getPermission: async () => system.getState().permission,

    async requestPermission() {
      if (system.getState().permission === 'undetermined') {
        system.setState({ permission: 'granted' });
      }
      return system.getState().permission;
    },

    async schedule(request) {
      putPendingRequest(request);
      return request.id;
    },

    cancel: async (ids) => removePendingRequests(ids),

    listPending: async () =>
      system.getState().pending.map(({ fireAtMs, ...request }) => ({ id: request.id, request })),

    dismissDelivered: async () => listDeliveredIds().forEach(dismiss),

    onAction(handler) {
      actionHandler = handler;
    },

    async showNotification(text) {
      system.setState((state) => ({
        immediateNotifications: [...state.immediateNotifications, text],
      }));
    },
  };
}
