import { spawnSync } from 'node:child_process';

function brokenRules(file, code) {
  const options = ['--format', 'json', '--stdin', '--stdin-filename', file];
  const { stdout } = spawnSync('node', ['node_modules/eslint/bin/eslint.js', ...options], {
    input: code,
  });
  return JSON.parse(stdout)[0].messages.map(({ ruleId }) => ruleId);
}

test('lint holds imports to one direction, and code to what Hermes runs', () => {
  const lines = {
    "import '../store/shell.js';": 'import/no-restricted-paths',
    "import '../device/clock.js';": 'import/no-restricted-paths',
    "import '../../dev/onlyTab.js';": 'import/no-restricted-paths',
    "import 'react-native';": 'no-restricted-imports',
    "export { missing } from '../text/words.js';": 'import/named',
    'export const early = late, late = 1;': 'no-use-before-define',
    '[].toSorted();': 'no-restricted-properties',
    'new Map().keys().map(String);': 'no-restricted-syntax',
    'export const job = (app) => app.db.transaction(String);': 'no-restricted-syntax',
    'crypto.randomUUID();': 'no-restricted-globals',
    'setTimeout(String);': 'no-restricted-globals',
  };
  expect(brokenRules('src/jobs/widgets.js', Object.keys(lines).join('\n'))).toEqual(
    Object.values(lines),
  );
});
