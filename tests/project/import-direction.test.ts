import { spawnSync } from 'node:child_process';

function refusedImports(file, specifiers) {
  const input = specifiers.map((specifier) => `import '${specifier}';\n`).join('');
  const eslint = [
    'node_modules/eslint/bin/eslint.js',
    '--format',
    'json',
    '--stdin',
    '--stdin-filename',
    file,
  ];
  const [{ messages }] = JSON.parse(spawnSync(process.execPath, eslint, { input }).stdout);
  return messages
    .filter(({ ruleId }) => ruleId.includes('no-restricted'))
    .map(({ line }) => specifiers[line - 1]);
}

test.each([
  [
    'services/probe.ts',
    ['@/stores/stores', '@/domain/meal'],
    ['@/hooks/use-meals', '../dev/fonts', '@/backend/main', 'react', 'expo-camera'],
  ],
  ['backend/probe.ts', ['@/domain/wire'], ['@/stores/stores', '@/dev/backend/start']],
])('ESLint lets %s import only downwards', (file, allowed, refused) => {
  expect(refusedImports(file, [...allowed, ...refused])).toEqual(refused);
});
