// Holds the phone exports to their size budgets, and to having no way into the sandbox store.
const { readFileSync, statSync } = require('node:fs');
const { join } = require('node:path');

const FOLDER = '.expo/native';
const BUDGETS = { bytecode: 4_400_000, assets: 500_000 };

const { fileMetadata } = JSON.parse(readFileSync(join(FOLDER, 'metadata.json'), 'utf8'));
for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const code = readFileSync(join(FOLDER, bundle));
  const paths = new Set(assets.map(({ path }) => join(FOLDER, path)));
  const sizes = {
    bytecode: code.length,
    assets: [...paths].reduce((sum, path) => sum + statSync(path).size, 0),
  };
  for (const [name, bytes] of Object.entries(sizes)) {
    console.log(`${platform} ${name}: ${(bytes / 1e6).toFixed(2)} MB of ${BUDGETS[name] / 1e6} MB`);
    if (bytes > BUDGETS[name]) throw new Error(`The ${platform} ${name} is over budget`);
  }
  if (code.includes('sandbox-store'))
    throw new Error(`The ${platform} release bundle holds the sandbox store`);
}
