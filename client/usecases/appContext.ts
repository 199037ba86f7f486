import { createStorage, type Storage } from '@/db/storage';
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

/** Returns one context per `services`, so that screens and background tasks share a connection. */
export function getAppContext(services: AppServices): AppContext {
  const context = contextsByServices.get(services) ?? {
    services,
    storage: createStorage(services),
    importQueue: createImportQueue(),
    triggerRegistry: createTriggerRegistry(services),
  };
  contextsByServices.set(services, context);
  return context;
}
