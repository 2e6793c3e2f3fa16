export { PlatformContext, usePlatform } from './context';
export type * from './types';
