import { readdirSync, readFileSync } from 'node:fs';
import * as ts from 'typescript';

import { createStyles } from '@/components/ui/styles';
import { LIGHT } from '@/constants/theme';

/** Class names also stand in tables of looks, away from any `className`. */
const LOOKS_LIKE_CLASSES = /(^| )(bg|text|border|rounded|font-dm|min-h)-(?!box)/;

function givesClasses(node) {
  const { parent } = node;
  if (ts.isCallExpression(parent)) return /^(cn|useStyle)$/.test(parent.expression.getText());
  if (ts.isJsxAttribute(parent) || ts.isPropertyAssignment(parent))
    return parent.name.getText() === 'className';
  const isCondition = parent.condition === node || /^[=!]==$/.test(parent.operatorToken?.getText());
  return (
    !isCondition && ts.isExpression(parent) && !ts.isElementAccessExpression(parent) && givesClasses(parent)
  );
}

function classesIn(source) {
  const found = [];
  (function visit(node) {
    const text = ts.isStringLiteralLike(node) || ts.isTemplateLiteralToken(node) ? node.text : '';
    if (text && (LOOKS_LIKE_CLASSES.test(text) || givesClasses(node)))
      found.push(...text.split(' ').filter(Boolean));
    ts.forEachChild(node, visit);
  })(ts.createSourceFile('source.tsx', source, ts.ScriptTarget.Latest, true));
  return found;
}

const styleOf = createStyles(LIGHT);
const isUnknown = (name) => Object.keys(styleOf(name, 1)).length === 0;

test('every class name in the source stands for a style', () => {
  const files = ['app', 'components'].flatMap((folder) =>
    readdirSync(folder, { recursive: true })
      .filter((name) => /\.tsx?$/.test(name))
      .map((name) => `${folder}/${name}`),
  );
  const used = new Set(files.flatMap((file) => classesIn(readFileSync(file, 'utf8'))));
  expect(used.size).toBeGreaterThan(200);
  expect([...used].filter(isUnknown)).toEqual([]);
});

test('a misspelt one is found wherever it stands', () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const source = `const LOOKS = ['bg-crad']; <View className={cn('p-4 flex-rwo', kind === 'cash' ? 'gpa-1' : 'grow')} />`;
  expect(classesIn(source).filter(isUnknown)).toEqual(['bg-crad', 'flex-rwo', 'gpa-1']);
});
