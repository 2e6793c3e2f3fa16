/** Checks that parsing, export and import give the same results on Hermes as on Node. */
import assert from 'node:assert/strict';

import { generateScript } from '../dev/generateScript';
import { sampleScript } from '../dev/sampleScript';
import { extractText } from '../src/formats/pdf/testing/poppler';
import { convertOnNodeAndHermes } from './hermes/convertOnNodeAndHermes';
import type { ConvertedFile } from './hermes/convertScripts';

const SOURCES = [
  { title: sampleScript.title, text: sampleScript.fountain },
  { title: 'English', text: generateScript({ pageCount: 10 }) },
  { title: 'Tamil', text: generateScript({ pageCount: 10, language: 'ta' }) },
  {
    title: 'Mixed scripts',
    text: '@किरण\nक्षमा कीजिए।\n\n@דנה\nחדר 12, עכשיו!\n\nالسلام عليكم\n\n你看到那封信了吗？ 🙂',
  },
  { title: 'Empty', text: '' },
];

/** A PDF holds its creation time, so its positioned words are compared. */
function readContent({ format, base64 }: ConvertedFile): string {
  const bytes = Buffer.from(base64, 'base64');
  return format === 'pdf' ? extractText(bytes, '-tsv') : bytes.toString('utf8');
}

async function testOnHermes(): Promise<void> {
  const { node, hermes } = await convertOnNodeAndHermes(SOURCES);
  SOURCES.forEach(({ title }, sourceIndex) => {
    const actual = hermes[sourceIndex];
    const expected = node[sourceIndex];
    assert.deepEqual(
      actual.script,
      JSON.parse(JSON.stringify(expected.script)),
    );
    console.log(`ok ${title}: parser`);
    expected.files.forEach((expectedFile, fileIndex) => {
      const actualFile = actual.files[fileIndex];
      assert.equal(readContent(actualFile), readContent(expectedFile));
      assert.equal(actualFile.importedText, expectedFile.importedText);
      console.log(`ok ${title}: ${expectedFile.format}`);
    });
  });
}

testOnHermes().catch(error => {
  console.error(error);
  process.exit(1);
});
