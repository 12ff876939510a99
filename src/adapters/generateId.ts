import { randomUUID } from 'expo-crypto';

import type { GenerateId } from '../types/system';

export const generateId: GenerateId = randomUUID;
