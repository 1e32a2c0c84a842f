// What differs between databases:
//   grammar           the build of node-sql-parser that reads their SQL
//   identifierQuotes  the characters that open a quoted identifier
//   refusedWords      keywords that the parser would take for a harmless name
//   driverOptions     appended to the connection string, to stream rows and keep values exact
//   setupStatements   run on each new connection, mainly to make it read-only

export const DIALECTS = {
  postgresql: {
    grammar: 'postgresql',
    identifierQuotes: '"',
    refusedWords: ['only'],
    driverOptions: 'UseDeclareFetch=1;Fetch=1;BoolsAsChar=0;CommLog=0',
    setupStatements: ['SET default_transaction_read_only = on'],
  },
  sqlite: {
    grammar: 'sqlite',
    identifierQuotes: '"`',
    refusedWords: [],
    driverOptions: 'StepAPI=1;BigInt=1;NoCreat=1',
    setupStatements: ['PRAGMA query_only = ON'],
  },
  mysql: {
    grammar: 'mysql',
    identifierQuotes: '`',
    refusedWords: ['lock', 'share'],
    driverOptions: 'NO_CACHE=1;FORWARD_CURSOR=1',
    setupStatements: ['SET SESSION TRANSACTION READ ONLY'],
  },
  sqlserver: {
    grammar: 'transactsql',
    identifierQuotes: '"[',
    // T-SQL needs no semicolon between statements, so "SELECT 1 SHUTDOWN" is two of them.
    refusedWords:
      `backup begin checkpoint dbcc deny kill reconfigure restore revert setuser shutdown
      use waitfor holdlock tablock tablockx updlock xlock`.split(/\s+/),
    driverOptions: '',
    setupStatements: ['SET ROWCOUNT 1'],
  },
};
