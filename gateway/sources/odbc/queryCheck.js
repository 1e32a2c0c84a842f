// Accepts a query only if it is one SELECT over the source's tables with harmless functions.
// It walks the syntax tree itself: the parser's table list ignores the scope of WITH names.
import { checkAddressLength } from '../values.js';
import { DIALECTS } from './dialects.js';
import { HARMLESS_FUNCTIONS } from './functions.js';
import { checkQueryText, refuseQuery, SINGLE_SELECT_MESSAGE } from './queryText.js';

const FUNCTION_NODE_TYPES = ['function', 'aggr_func', 'window_func', 'tablefunc'];

function checkFunction({ name }, { functions }) {
  const parts = typeof name === 'string' ? [{ value: name }] : [name.schema, ...name.name];
  const fullName = parts
    .filter(Boolean)
    .map((part) => part.value.toLowerCase())
    .join('.');
  if (!HARMLESS_FUNCTIONS.includes(fullName) && !functions.includes(fullName)) {
    refuseQuery(`The function ${fullName} is not in this source's "functions".`);
  }
}

function checkTable({ server, db, schema, table }, { tables, quotedNames, withNames }) {
  const parts = [server, db, schema, table].filter(Boolean);
  const fullName = parts.join('.');
  // Quoting makes a name case-sensitive, and the tree does not record it.
  const isAllowed = parts.some((part) => quotedNames.has(part))
    ? tables.includes(fullName)
    : [...tables, ...withNames].some((name) => name.toLowerCase() === fullName.toLowerCase());
  if (!isAllowed) refuseQuery(`The table ${fullName} is not in this source's "tables".`);
}

function checkFromItems(items) {
  for (const item of [items].flat()) {
    const nestedItems = [item.expr, item.expr?.expr].find(Array.isArray);
    if (nestedItems) {
      checkFromItems([...nestedItems, ...(item.joins ?? [])]);
    } else if (typeof item.table !== 'string' && !item.expr?.ast) {
      // In PostgreSQL, "SELECT x.f FROM abs(1) x" calls the function f.
      refuseQuery('FROM takes only tables, views and subqueries.');
    }
  }
}

// The parser reads "ON a = b, other_table" as a list of expressions, and misses the table.
function checkJoinCondition(node) {
  if (node?.type === 'expr_list' && !node.parentheses) {
    refuseQuery('A comma cannot follow a JOIN condition. Use another JOIN.');
  }
}

function checkSelect({ with: withItems, _next: nextSelect, ...clauses }, outerContext) {
  let context = outerContext;
  for (const { name, stmt } of withItems ?? []) {
    checkNode(stmt, context);
    if (!context.quotedNames.has(name.value)) {
      context = { ...context, withNames: [...context.withNames, name.value] };
    }
  }
  checkFromItems(clauses.from ?? []);
  checkNode(Object.values(clauses), context);
  // In "(WITH a AS (…) SELECT …) UNION SELECT … FROM a", the last name is a real table.
  checkNode(nextSelect, outerContext);
}

function checkNode(node, context) {
  if (node === null || typeof node !== 'object') return;
  if (node.type === 'select') return checkSelect(node, context);
  if (FUNCTION_NODE_TYPES.includes(node.type)) checkFunction(node, context);
  if (typeof node.table === 'string' && node.type !== 'column_ref') checkTable(node, context);
  checkJoinCondition(node.on);
  Object.values(node).forEach((child) => checkNode(child, context));
}

/** Returns `checkQuery(address)`, which returns the SQL to run or throws an ItemError. */
export async function createQueryCheck({ dialect: dialectName, tables, functions }) {
  const dialect = DIALECTS[dialectName];
  const { default: grammar } = await import(`node-sql-parser/build/${dialect.grammar}.js`);
  const parser = new grammar.Parser();

  function parseStatements(sql) {
    try {
      return [parser.astify(sql)].flat();
    } catch (error) {
      const offset = error.location?.start.offset ?? 0;
      const excerpt = sql.slice(Math.max(0, offset - 10), offset + 20);
      return refuseQuery(`The gateway cannot parse the query near: ${excerpt}`);
    }
  }

  return function checkQuery(address) {
    checkAddressLength(address);
    const sql = address.trim().replace(/;$/, '');
    const quotedNames = checkQueryText(sql, dialect);
    const statements = parseStatements(sql);
    if (statements.length !== 1 || statements[0]?.type !== 'select') {
      refuseQuery(SINGLE_SELECT_MESSAGE);
    }
    checkNode(statements[0], { tables, functions, quotedNames, withNames: [] });
    return sql;
  };
}
