/**
 * Rebuilds assets/fonts/ from its source packages. Requires npm, tar, and
 * Debian's fonts-noto-core and fonttools. Run with `npx tsx scripts/copyFonts.ts`.
 */
import { execFileSync } from 'node:child_process';
import {
  copyFileSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  COURIER,
  SCRIPT_FONT_FAMILIES,
} from '../src/pagination/fonts/fontFamilies';

interface NpmFont {
  family: string;
  packageSpecifier: string;
  /** Our style suffix, mapped to the package's variant name. */
  variants: Record<string, string>;
}

const REGULAR_ONLY = { Regular: '400Regular' };
const NPM_FONTS: NpmFont[] = [
  {
    family: 'CourierPrime',
    packageSpecifier: '@expo-google-fonts/courier-prime@0.4.1',
    variants: {
      ...REGULAR_ONLY,
      Bold: '700Bold',
      Italic: '400Regular_Italic',
      BoldItalic: '700Bold_Italic',
    },
  },
  {
    family: 'Cousine',
    packageSpecifier: '@expo-google-fonts/cousine@0.4.3',
    variants: REGULAR_ONLY,
  },
  {
    family: 'NotoEmoji',
    packageSpecifier: '@expo-google-fonts/noto-emoji@0.4.7',
    variants: REGULAR_ONLY,
  },
  {
    family: 'NotoSansKR',
    packageSpecifier: '@expo-google-fonts/noto-sans-kr@0.4.3',
    variants: REGULAR_ONLY,
  },
  {
    family: 'NotoSansSC',
    packageSpecifier: '@expo-google-fonts/noto-sans-sc@0.4.4',
    variants: REGULAR_ONLY,
  },
];
const DEBIAN_FONT_DIRECTORY = '/usr/share/fonts/truetype/noto';
const DEBIAN_LICENCE_PATH = '/usr/share/doc/fonts-noto-core/copyright';

const fontDirectory = path.join(__dirname, '../assets/fonts');
const licenceDirectory = path.join(fontDirectory, 'licences');

function copyNpmFont({ family, packageSpecifier, variants }: NpmFont): void {
  const cwd = mkdtempSync(path.join(tmpdir(), 'sceneway-font-'));
  try {
    const archiveName = execFileSync(
      'npm',
      ['pack', '--silent', packageSpecifier],
      { cwd, encoding: 'utf8' },
    ).trim();
    execFileSync('tar', ['-xzf', archiveName], { cwd });
    for (const [style, variant] of Object.entries(variants)) {
      copyFileSync(
        path.join(cwd, 'package', variant, `${family}_${variant}.ttf`),
        path.join(fontDirectory, `${family}-${style}.ttf`),
      );
    }
    copyFileSync(
      path.join(cwd, 'package/LICENSE_FONT'),
      path.join(licenceDirectory, `${family}.txt`),
    );
  } finally {
    rmSync(cwd, { recursive: true });
  }
}

function copyDebianFonts(): void {
  for (const { name } of SCRIPT_FONT_FAMILIES) {
    const fileName = `${name}-Regular.ttf`;
    copyFileSync(
      path.join(DEBIAN_FONT_DIRECTORY, fileName),
      path.join(fontDirectory, fileName),
    );
  }
  copyFileSync(
    DEBIAN_LICENCE_PATH,
    path.join(licenceDirectory, 'NotoSans.txt'),
  );
}

/** Every PDF embeds Courier, and its hints took half of a short export's time. */
function removeHints(fileName: string): void {
  const filePath = path.join(fontDirectory, fileName);
  execFileSync('pyftsubset', [
    filePath,
    `--output-file=${filePath}`,
    '--no-hinting',
    '--notdef-outline',
    '--glyphs=*',
    '--unicodes=*',
    '--layout-features=*',
    '--name-IDs=*',
  ]);
}

mkdirSync(licenceDirectory, { recursive: true });
copyDebianFonts();
NPM_FONTS.forEach(copyNpmFont);
readdirSync(fontDirectory)
  .filter(fileName => fileName.startsWith(COURIER.name))
  .forEach(removeHints);
