import { version } from '../../package.json';
import type { AppInfo } from '../types/system';

export const appInfo: AppInfo = { version, sourceUrl: process.env.EXPO_PUBLIC_SOURCE_URL || null };
