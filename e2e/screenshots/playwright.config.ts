import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

const variants = [
  { theme: 'dark', width: 390, height: 844 },
  { theme: 'light', width: 390, height: 844 },
  { theme: 'sepia', width: 390, height: 844 },
  { theme: 'light', width: 320, height: 568 },
  { theme: 'dark', width: 834, height: 1112 },
] as const;

export default defineConfig<{ theme: string }>({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  outputDir: '../../test-results',
  projects: variants.map(({ theme, width, height }) => ({
    name: `${theme}-${width}`,
    use: { theme, viewport: { width, height } },
  })),
});
