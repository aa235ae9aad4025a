import fs from 'node:fs';
import path from 'node:path';
import * as en from '../../src/shared/i18n/locales/en';
import * as pt from '../../src/shared/i18n/locales/pt';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../src');
const source = fs
  .readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter((fileName) => fileName.endsWith('.js'))
  .map((fileName) => fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
  .join('\n');

function flattenEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenEntries(value, `${prefix}${name}.`),
  );
}

function mapPlaceholders(translations) {
  return Object.fromEntries(
    flattenEntries(translations).map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))]),
  );
}

function findInSource(pattern) {
  return [...source.matchAll(new RegExp(pattern, 'g'))].map((match) => match[1]);
}

const keyPrefix = `(?:${Object.keys(en).join('|')})\\.`;
const literalKeys = findInSource(`'(${keyPrefix}[\\w.]+)'`);
const dynamicPrefixes = findInSource(`\`(${keyPrefix}[\\w.]*)\\$`);
// A suffix after "_" is a plural form or a context.
const definedKeys = flattenEntries(en).map(([key]) => [key, key.replace(/_[a-z]+$/, '')]);

it('has the same keys and placeholders in both languages', () => {
  expect(mapPlaceholders(pt)).toEqual(mapPlaceholders(en));
});

it('defines every key that the source uses', () => {
  expect(literalKeys.filter((key) => !definedKeys.flat().includes(key))).toEqual([]);
});

it('defines no key that the source does not use', () => {
  const isUsed = (key) =>
    literalKeys.includes(key) || dynamicPrefixes.some((prefix) => key.startsWith(prefix));

  expect(definedKeys.filter((spellings) => !spellings.some(isUsed))).toEqual([]);
});
