import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';
import { launchOptions } from '../support/browser';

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
  use: {
    ...baseConfig.use,
    // Hinting rounds glyph advances to whole pixels, so lines would wrap earlier than on a phone.
    launchOptions: {
      ...launchOptions,
      args: [...launchOptions.args, '--font-render-hinting=none'],
    },
  },
  projects: variants.map(({ theme, width, height }) => ({
    name: `${theme}-${width}`,
    use: { theme, viewport: { width, height } },
  })),
});
