// Runs the domain, the store and the file readers on Hermes, and compares the output with Node's.
const { execFileSync } = require('node:child_process');
const { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

const ZONES = [
  'UTC',
  'America/Los_Angeles',
  'Europe/Berlin',
  'Australia/Adelaide',
  'Asia/Kathmandu',
  'Asia/Almaty',
];
const FOLDER = '.expo/hermes';
const [bundle, script, bytecode] = ['bundle.js', 'script.js', 'script.hbc'].map((name) => join(FOLDER, name));

const hermes = process.env.HERMES;
if (!hermes || !existsSync(hermes)) {
  const tag = readFileSync('node_modules/react-native/sdks/.hermesv1version', 'utf8').trim();
  console.error(`Set HERMES to the path of Hermes' hvm. To build it, with CMake, Ninja and ICU installed:

  git clone --depth 1 --branch ${tag} https://github.com/facebook/hermes
  cmake -G Ninja -S hermes -B hermes-build -DCMAKE_BUILD_TYPE=Release -DHERMES_ENABLE_INTL=ON -DHERMES_ENABLE_TEST_SUITE=OFF
  ninja -C hermes-build hvm
  HERMES=hermes-build/bin/hvm npm run test:hermes`);
  process.exit(1);
}

const run = (file, args, env) =>
  execFileSync(file, args, { encoding: 'utf8', maxBuffer: 1e9, env: { ...process.env, ...env } });

mkdirSync(FOLDER, { recursive: true });
run(process.execPath, [
  ...['scripts/expo.js', 'export:embed', '--platform', 'android', '--dev', 'false', '--minify', 'false'],
  ...['--entry-file', 'tests/hermes/entry.js', '--bundle-output', bundle],
]);

const samples = readdirSync('tests/fixtures', { recursive: true })
  .filter((path) => /\.csv$|backup\.json$/.test(path))
  .map((path) => readFileSync(join('tests/fixtures', path), 'utf8'));
const prelude = `globalThis.SAMPLE_FILES = ${JSON.stringify(samples)}; globalThis.print ??= console.log;`;
writeFileSync(script, `${prelude}\n${readFileSync(bundle, 'utf8')}`);

const system = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[process.platform];
const hermesc = join(dirname(require.resolve('hermes-compiler/package.json')), 'hermesc', system, 'hermesc');
run(hermesc, ['-O', '-w', '-emit-binary', '-out', bytecode, script]);

/** As a script and not a module, since Metro's own functions must be global. */
const IN_NODE = [
  '-e',
  `require('node:vm').runInThisContext(require('node:fs').readFileSync(${JSON.stringify(script)}, 'utf8'))`,
];

for (const TZ of ZONES) {
  const [got, expected] = [run(hermes, [bytecode], { TZ }), run(process.execPath, IN_NODE, { TZ })].map(
    (output) => output.trimEnd().split('\n'),
  );
  const at = expected.findIndex((line, index) => line !== got[index]);
  if (at >= 0)
    throw new Error(`In ${TZ}, line ${at + 1} differs.\nHermes: ${got[at]}\nNode:   ${expected[at]}`);
  if (expected.at(-1) !== 'The end')
    throw new Error(`In ${TZ}, the run stopped early:\n${expected.slice(-9).join('\n')}`);
  console.log(`${TZ}: ${expected.length} lines agree`);
}
