/** The local modules are parsed, not compiled: this finds broken syntax, but no wrong type or call. */
const kotlin = require('@ast-grep/lang-kotlin');
const swift = require('@ast-grep/lang-swift');
const { parse, registerDynamicLanguage } = require('@ast-grep/napi');
const { readdirSync, readFileSync } = require('node:fs');
const { extname, join } = require('node:path');

registerDynamicLanguage({ kotlin, swift });

const LANGUAGES = { '.kt': 'kotlin', '.swift': 'swift' };
const modules = join(__dirname, '../../modules');
const files = readdirSync(modules, { recursive: true }).filter((file) => extname(file) in LANGUAGES);
const sourceOf = (file) => readFileSync(join(modules, file), 'utf8');

const descendants = (node) => node.children().flatMap((child) => [child, ...descendants(child)]);

/** The parser marks what it cannot read as ERROR, and makes up an empty token for one that is missing. */
function faultyLines(file, source) {
  const root = parse(LANGUAGES[extname(file)], source).root();
  return [root, ...descendants(root)]
    .filter((node) => node.kind() === 'ERROR' || node.text() === '')
    .map((node) => node.range().start.line + 1);
}

test('there are sources in both languages', () => {
  expect(new Set(files.map((file) => extname(file)))).toEqual(new Set(Object.keys(LANGUAGES)));
});

describe.each(files)('%s', (file) => {
  test('parses', () => {
    expect(faultyLines(file, sourceOf(file))).toEqual([]);
  });

  test.each([
    ['its last brace', /\}\s*$/],
    ['an opening parenthesis', /(?<=(func?|override fun) \w+)\(/],
  ])('does not parse without %s', (_, pattern) => {
    expect(faultyLines(file, sourceOf(file).replace(pattern, ''))).not.toEqual([]);
  });
});

test.each(files.filter((file) => file.includes('StoreBillingModule')))(
  '%s defines every function that TypeScript calls',
  (file) => {
    const declared = [...sourceOf('store-billing/index.ts').matchAll(/^ {2}(\w+)\(.*Promise</gm)];
    const defined = [...sourceOf(file).matchAll(/AsyncFunction\("(\w+)"\)/g)];
    expect(declared).not.toEqual([]);
    expect(defined.map(([, name]) => name).sort()).toEqual(declared.map(([, name]) => name).sort());
  },
);

test('Play’s connection is started without asking `isReady`, which is true from the start', () => {
  const source = sourceOf(files.find((file) => file.endsWith('PlayStore.kt')));
  expect([source.includes('client.startConnection('), source.includes('.isReady')]).toEqual([true, false]);
});
