// The first check of a query, on its text. It refuses syntax that the parser and a database may
// split into different tokens, so that the tree in queryCheck.js describes what would really run.
import { ItemError } from '../../errors.js';

export const SINGLE_SELECT_MESSAGE = 'Only a single SELECT statement is allowed.';

const QUOTED_PATTERN = /(?:'[^']*')+|(?:"[^"]*")+|(?:`[^`]*`)+|\[[^\]]*\]/g;
const QUOTED_NAME_PATTERN = /^[\p{L}\p{N}_ %/-]+$/u;
const WORD_PATTERN = /[\p{L}_][\p{L}\p{N}_]*/gu;

const REFUSED_SYNTAX_PATTERNS = [
  /--|\/\*/, // Comments, which MySQL can execute.
  /[^\p{L}\p{N} \t\r\n_.,()*+/%<>=!|&~:-]/u, // Variables, dollar quotes, ODBC escapes.
  /\)\s*\./, // In PostgreSQL, (x).f calls the function f.
  /(?<![\p{L}\p{N}_])\d+\.?(?!e[+-]?\d+\b)\p{L}+/iu, // A keyword joined to a number: 1from.
];

const REFUSED_WORDS = `alter commit create delete drop exec execute grant insert into merge revoke
  rollback table truncate update`.split(/\s+/);

export function refuseQuery(message) {
  throw new ItemError('BAD_QUERY', message);
}

/** Throws an ItemError if the text is refused. Returns the Set of its quoted identifiers. */
export function checkQueryText(sql, dialect) {
  // Whether a backslash escapes a quote depends on the database's settings.
  if (/[\\\0]/.test(sql)) refuseQuery('A query cannot contain a backslash or a NUL character.');

  const quotedNames = new Set();
  const unquotedText = sql.replace(QUOTED_PATTERN, (quoted) => {
    if (quoted.startsWith("'")) return ' _ ';
    const name = quoted.slice(1, -1);
    if (!dialect.identifierQuotes.includes(quoted[0]) || !QUOTED_NAME_PATTERN.test(name)) {
      refuseQuery(`A query cannot contain ${quoted}.`);
    }
    quotedNames.add(name);
    return ' _ ';
  });

  if (sql === '' || unquotedText.includes(';')) refuseQuery(SINGLE_SELECT_MESSAGE);
  for (const word of unquotedText.toLowerCase().match(WORD_PATTERN) ?? []) {
    if (REFUSED_WORDS.includes(word) || dialect.refusedWords.includes(word)) {
      refuseQuery(`${SINGLE_SELECT_MESSAGE} It cannot contain ${word.toUpperCase()}.`);
    }
  }
  // In SQLite, "x IN 'name'" reads the table of that name.
  if (/\bin\b(?!\s*\()/i.test(unquotedText)) refuseQuery('IN needs a list in parentheses.');
  for (const pattern of REFUSED_SYNTAX_PATTERNS) {
    const match = pattern.exec(unquotedText);
    if (match) refuseQuery(`A query cannot contain ${match[0]} outside a quoted string.`);
  }
  return quotedNames;
}
