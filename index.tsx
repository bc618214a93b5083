import { registerRootComponent } from 'expo';
import { createApp } from '@/shell/createApp';
import { PHONE_CONTROLS } from './platform/controls/controls';
import { createDatabase } from './platform/database/database';
import { EXPO_DATABASE_FILES } from './platform/database/expoFiles';
import { createRepository } from './platform/database/repository';
import { createDevice } from './platform/device/device';
import { CONSOLE_LOGGER } from './platform/logger';
import { createNotificationScheduler } from './platform/notifications/scheduler';

const services = {
  repository: createRepository(createDatabase(EXPO_DATABASE_FILES, CONSOLE_LOGGER)),
  scheduler: createNotificationScheduler(),
  device: createDevice(CONSOLE_LOGGER),
  logger: CONSOLE_LOGGER,
};

registerRootComponent(createApp(services, PHONE_CONTROLS));
