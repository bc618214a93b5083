import { registerRootComponent } from 'expo';
import { createApp } from '@/shell/createApp';
import { PHONE_CONTROLS } from './platform/controls/controls';
import { createDatabase } from './platform/database/database';
import { openExpoConnection } from './platform/database/expoConnection';
import { createRepository } from './platform/database/repository';
import { createDevice } from './platform/device/device';
import { CONSOLE_LOGGER } from './platform/logger';
import { createNotificationScheduler } from './platform/notifications/scheduler';

const services = {
  repository: createRepository(createDatabase(openExpoConnection)),
  scheduler: createNotificationScheduler(),
  device: createDevice(),
  logger: CONSOLE_LOGGER,
};

registerRootComponent(createApp(services, PHONE_CONTROLS));
