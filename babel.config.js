/** Features that seldom render twice. Memoizing them would only add bytecode. */
const UNCOMPILED_DIRECTORIES = [
  'backup',
  'calculation',
  'detail',
  'diagnostics',
  'onboarding',
  'protocol',
  'question',
  'safety',
  'settings',
  'startup',
  'target',
  'trial',
];
const UNCOMPILED_PATH_PATTERN = new RegExp(
  `/client/\\w+/(${UNCOMPILED_DIRECTORIES.join('|')})/|/about/\\w+Section\\.tsx$`,
);

const shouldCompileFile = (path) => !UNCOMPILED_PATH_PATTERN.test(path.replaceAll('\\', '/'));

module.exports = (api) => {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { 'react-compiler': { sources: shouldCompileFile } }]],
    plugins: [['inline-import', { extensions: ['.sql'] }]],
  };
};
