const { pathToFileURL } = require('node:url');

/**
 * Replaces `import.meta`, which pdfkit and fontkit contain and which neither
 * Hermes nor Jest's CommonJS modules can parse. Only Jest has a file to name.
 */
function replaceImportMeta({ types }, { hasFileUrl }) {
  return {
    name: 'replace-import-meta',
    visitor: {
      MetaProperty(path, { filename }) {
        if (path.node.meta.name === 'import') {
          const meta = hasFileUrl ? { url: pathToFileURL(filename).href } : {};
          path.replaceWith(types.valueToNode(meta));
        }
      },
    },
  };
}

module.exports = api => {
  const isTest = api.env('test');
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      // zod uses `export * as`, which the React Native preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      [replaceImportMeta, { hasFileUrl: isTest }],
      // Metro implements `import()` itself; Jest's CommonJS modules do not.
      ...(isTest ? ['@babel/plugin-transform-dynamic-import'] : []),
      // The worklets plugin must be the last entry.
      'react-native-worklets/plugin',
    ],
  };
};
