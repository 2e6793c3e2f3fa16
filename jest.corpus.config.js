const { projects } = require('./jest.config');

if (!process.env.CORPUS_DIRECTORY) {
  throw new Error(
    'CORPUS_DIRECTORY must name the directory of the test corpus.',
  );
}

module.exports = {
  ...projects[0],
  displayName: 'corpus',
  testMatch: ['**/*.corpus.ts'],
  testTimeout: 120_000,
};
