import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { parseAllDocuments, visit } from 'yaml';
import { projectFiles } from './support/compiled';

const source = projectFiles('app', 'components', 'modules/*.tsx', ':!*/tests/*')
  .map((file) => readFileSync(file, 'utf8'))
  .join('\n');

/** Test ids made from a prefix and a value, such as `tab-${id}`. */
const prefixes = [...source.matchAll(/testID.{1,3}`([\w-]+)\$\{/gi)].map(([, prefix]) => prefix);
const isTestId = (id) =>
  new RegExp(`testID.*["']${id}["']`).test(source) ||
  prefixes.some((prefix) => id.startsWith(prefix));

for (const file of projectFiles('.maestro/flows', '.maestro/steps')) {
  test(`${file} uses only test ids and files that exist`, () => {
    const documents = parseAllDocuments(readFileSync(file, 'utf8'));
    assert.deepEqual(
      documents.map(({ errors }) => errors),
      [[], []],
    );
    visit(documents[1], {
      Scalar(_, { value }, ancestors) {
        const pair = ancestors.at(-1);
        if (pair.key?.value === 'id' && pair.value.value === value && !value.includes('${')) {
          assert.ok(isTestId(value), `No element has the test id ${value}`);
        }
        if (String(value).startsWith('../'))
          assert.ok(existsSync(path.join(file, '..', value)), value);
      },
    });
  });
}
