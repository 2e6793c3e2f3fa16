export * from './metrics';
export * from './palettes';
export { useTheme } from './useTheme';
