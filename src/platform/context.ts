import { createRequiredContext } from '../hooks/createRequiredContext';
import type { Platform } from './types';

export const [PlatformContext, usePlatform] =
  createRequiredContext<Platform>('PlatformContext');
