import { randomUUID } from 'expo-crypto';

import type { IdGenerator } from './types';

export const uuidGenerator: IdGenerator = { createId: () => randomUUID() };
