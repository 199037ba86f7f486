import { createStorage, type Storage } from '@/db/storage';
import { setDeviceLocale } from '@/domain/calendar/region';
import type { AppServices } from '@/services/types';

import { createImportQueue, type ImportQueue } from './import/importQueue';
import { createTriggerRegistry, type TriggerRegistry } from './import/triggerRegistry';

/** The first argument of every use case. */
export interface AppContext {
  services: AppServices;
  storage: Storage;
  importQueue: ImportQueue;
  triggerRegistry: TriggerRegistry;
}

const contextsByServices = new WeakMap<AppServices, AppContext>();

function createAppContext(services: AppServices): AppContext {
  setDeviceLocale(services.systemSettings.getLocale());
  return {
    services,
    storage: createStorage(services),
    importQueue: createImportQueue(),
    triggerRegistry: createTriggerRegistry(services),
  };
}

/** Returns one context per `services`, so that screens and background tasks share a connection. */
export function getAppContext(services: AppServices): AppContext {
  const context = contextsByServices.get(services) ?? createAppContext(services);
  contextsByServices.set(services, context);
  return context;
}
