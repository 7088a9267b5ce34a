import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { i18n } from '../i18n';

const SOURCE_DIRECTORY = path.join(__dirname, '../..');
const HOOK_PATTERN = /useTranslation\((?:'(\w+)')?(, \{ keyPrefix: (?:'(\w+)')?)?/g;
// The first argument of t(), as a string, a template or a choice between two strings.
const KEY_PATTERN = /\bt\(\s*(?:[^,()`]*\? '([^']+)' : )?['`]([^'`]+)['`][,)]/g;

const listKeys = resources =>
  Object.entries(resources).flatMap(([name, value]) =>
    typeof value === 'string' ? name : listKeys(value).map(key => `${name}.${key}`),
  );

const BRITISH_KEYS = listKeys(i18n.getDataByLanguage('en-GB'));

/** Return a pattern for the namespace and key prefix of the last useTranslation call in `source`. */
function buildScopePattern(source) {
  const [hookCall, namespace = 'common', prefixOption, keyPrefix = '\\w+'] =
    [...source.matchAll(HOOK_PATTERN)].at(-1) ?? [];
  if (!hookCall) {
    return '.+';
  }
  return prefixOption ? `${namespace}.${keyPrefix}` : `(${namespace}|common)`;
}

/** A template's expression matches any name, and a key may have a plural suffix or children. */
function isKeyDefined(key, precedingSource) {
  const scopedKey = key.includes(':')
    ? key.replace(':', '.')
    : `${buildScopePattern(precedingSource)}.${key}`;
  const pattern = new RegExp(`^${scopedKey.replace(/\$\{.*?\}/g, '.+')}($|[._])`);
  return BRITISH_KEYS.some(definedKey => pattern.test(definedKey));
}

function listUndefinedKeys(filePath) {
  const source = readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8');
  return [...source.matchAll(KEY_PATTERN)].flatMap(match =>
    match
      .slice(1)
      .filter(key => key && !isKeyDefined(key, source.slice(0, match.index)))
      .map(key => `${filePath}: ${key}`),
  );
}

test('every translation key in the source is defined', () => {
  const filePaths = readdirSync(SOURCE_DIRECTORY, { recursive: true }).filter(
    filePath => filePath.endsWith('.js') && !filePath.includes('__tests__'),
  );

  expect(filePaths.flatMap(listUndefinedKeys)).toEqual([]);
});

test('every en-IE key overrides an en-GB key', () => {
  expect(BRITISH_KEYS).toEqual(expect.arrayContaining(listKeys(i18n.getDataByLanguage('en-IE'))));
});
