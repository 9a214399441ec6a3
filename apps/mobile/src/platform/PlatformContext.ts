import { createRequiredContext } from '@/lib/createRequiredContext';
import type { Platform } from './types';

export const [PlatformContext, usePlatform] = createRequiredContext<Platform>('PlatformContext');
