// Holds the server's features to their layers: imports only from below, writes only to their own tables.
import { existsSync, readFileSync } from 'node:fs';
import { dirname, join, relative, resolve, sep } from 'node:path';

const FEATURES = join(import.meta.dirname, '../server/src/features');
const ORDER = Object.values(JSON.parse(readFileSync(join(FEATURES, 'layers.json'), 'utf8'))).flat();

const BUILDER_WRITE =
  'CallExpression[callee.property.name=/^(insertInto|updateTable|deleteFrom|mergeInto)$/] > Literal, CallExpression[callee.name="saveRows"] > Literal';
const SQL_WRITE = /\b(?:insert into|delete from) (\w+)|\bupdate (\w+)(?: \w+)?\s+set\b/g;

const featureOf = (path) => relative(FEATURES, path).split(sep)[0];

function owns(feature, table) {
  const file = join(FEATURES, feature, 'tables.ts');
  const declaration = new RegExp(`^    ${table.replaceAll('_', '')}:`, 'im');
  return existsSync(file) && declaration.test(readFileSync(file, 'utf8'));
}

function create(context) {
  const feature = featureOf(context.filename);
  const report = (node, message) => context.report({ node, message });

  function checkImport({ source }) {
    if (!source?.value.startsWith('.')) return;
    const other = featureOf(resolve(dirname(context.filename), source.value));
    if (ORDER.indexOf(other) > ORDER.indexOf(feature))
      report(
        source,
        `${other} stands above ${feature}. Emit a domain event for it to subscribe to.`,
      );
  }

  function checkWrite(node, table) {
    if (!owns(feature, table))
      report(node, `${feature} may write only the tables in its tables.ts, not ${table}.`);
  }

  return {
    Program(node) {
      if (!ORDER.includes(feature)) report(node, `Give ${feature} its place in layers.json.`);
    },
    'ImportDeclaration, ExportNamedDeclaration': checkImport,
    [BUILDER_WRITE]: (node) => checkWrite(node, node.value.split(' ')[0]),
    TemplateElement(node) {
      for (const [, added, updated] of node.value.raw.matchAll(SQL_WRITE))
        checkWrite(node, added ?? updated);
    },
  };
}

export default { rules: { layers: { create } } };
