/** Collects the notices of the fonts, word lists and npm dependencies for the Licences screen. */
import { existsSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { LICENCES_ASSET, type Licence } from '../src/screens/Licences/licences';

interface LockedPackage {
  license?: string;
  dev?: boolean;
  devOptional?: boolean;
  link?: boolean;
}

const NOTICE_FILE_NAME = /^(licen[cs]e|copying|notice)/i;
const FONT_LICENCE_DIRECTORY = 'assets/fonts/licences';

/** Drops rules and joins hard-wrapped lines, so that the text reflows to a phone's width. */
function readNotice(filePath: string): string {
  return readFileSync(filePath, 'utf8')
    .replace(/[ \t]*\r?\n[ \t]*/g, '\n')
    .replace(/^[-=]{20,}\n/gm, '')
    .replace(/(?<=[^\n]{55})\n(?=[\p{L}("])/gu, ' ')
    .trim();
}

function listAssetLicences(): Licence[] {
  const fonts = readdirSync(FONT_LICENCE_DIRECTORY).map(fileName => ({
    name: `${path.parse(fileName).name.replace(/([a-z])([A-Z])/g, '$1 $2')} font`,
    licence: 'OFL-1.1',
    text: readNotice(path.join(FONT_LICENCE_DIRECTORY, fileName)),
  }));
  const wordLists = {
    name: 'Tesseract and wordfreq word lists',
    licence: 'Apache-2.0, CC-BY-SA-4.0',
    text: readNotice('assets/word-lists/LICENSE.md'),
  };
  return [...fonts, wordLists];
}

function readPackageLicence(
  directory: string,
  { license = 'See the notice' }: LockedPackage,
): Licence {
  const name = directory.replace(/.*node_modules\//, '');
  const notices = readdirSync(directory, { withFileTypes: true })
    .filter(entry => entry.isFile() && NOTICE_FILE_NAME.test(entry.name))
    .map(entry => readNotice(path.join(directory, entry.name)));
  const text = notices.join('\n\n') || `${name} is licensed under ${license}.`;
  return { name, licence: license, text };
}

function listPackageLicences(): Licence[] {
  const { packages }: { packages: Record<string, LockedPackage> } = JSON.parse(
    readFileSync('package-lock.json', 'utf8'),
  );
  const licences = Object.entries(packages)
    .filter(([, entry]) => !entry.dev && !entry.devOptional && !entry.link)
    .filter(
      ([directory]) =>
        directory.startsWith('node_modules/') && existsSync(directory),
    )
    .map(([directory, entry]) => readPackageLicence(directory, entry));
  const licencesByName = new Map(licences.map(each => [each.name, each]));
  return [...licencesByName.values()].sort((left, right) =>
    left.name.localeCompare(right.name, 'en'),
  );
}

writeFileSync(
  path.join('assets', LICENCES_ASSET),
  JSON.stringify([...listAssetLicences(), ...listPackageLicences()]),
);
