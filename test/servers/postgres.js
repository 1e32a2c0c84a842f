// A scratch database on the PostgreSQL server at SIGHTGLASS_TEST_POSTGRES_URL (a superuser's URL).
// Tests do not control that server, so the gateway reaches it through a proxy that can fail.
//
//   describe('…', { skip: DATABASE_SKIP_REASON }, …);
//   const database = await startDatabase('CREATE TABLE orders (id int)');
//   const sourceConfig = { ...database.sourceConfig, tables: ['orders'] };
//   await database.runSql('INSERT INTO orders VALUES (1)');   // direct, never through the proxy
//   database.freeze();  database.resume();
//   await database.kill();  await database.restart();
//   await database.stop();                                    // always, at the end
import { randomBytes } from 'node:crypto';
import { startTcpProxy } from './tcpProxy.js';

const { SIGHTGLASS_TEST_POSTGRES_URL: POSTGRES_URL, CI } = process.env;
const MISSING_URL_MESSAGE = 'SIGHTGLASS_TEST_POSTGRES_URL is not set';

/** The reason to skip database tests, or false. CI never skips, so it fails without the URL. */
export const DATABASE_SKIP_REASON = !POSTGRES_URL && CI !== 'true' && MISSING_URL_MESSAGE;

export async function runOdbcSql(connectionString, sql) {
  // Imported here because the package is optional.
  const { default: odbc } = await import('odbc');
  const connection = await odbc.connect(connectionString);
  try {
    return [...(await connection.query(sql))];
  } finally {
    await connection.close();
  }
}

function buildConnectionString({ host, port }, databaseName) {
  const { username, password } = new URL(POSTGRES_URL);
  return [
    'Driver={PostgreSQL Unicode}',
    `Server=${host}`,
    `Port=${port}`,
    `Database=${databaseName}`,
    `Uid=${decodeURIComponent(username)}`,
    `Pwd={${decodeURIComponent(password).replaceAll('}', '}}')}}`,
  ].join(';');
}

export async function startDatabase(setupSql) {
  if (!POSTGRES_URL) throw new Error(MISSING_URL_MESSAGE);
  const { hostname, port, pathname } = new URL(POSTGRES_URL);
  const server = { host: hostname, port: Number(port || 5432) };
  const adminConnectionString = buildConnectionString(server, pathname.slice(1) || 'postgres');
  const name = `sightglass_test_${randomBytes(8).toString('hex')}`;
  const runSql = (sql) => runOdbcSql(buildConnectionString(server, name), sql);

  await runOdbcSql(
    adminConnectionString,
    `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'`,
  );
  await runSql(setupSql);
  const proxy = await startTcpProxy(server);

  return {
    ...proxy,
    runSql,
    sourceConfig: {
      protocol: 'odbc',
      dialect: 'postgresql',
      connectionString: buildConnectionString({ host: '127.0.0.1', port: proxy.port }, name),
    },
    async stop() {
      await proxy.kill();
      await runOdbcSql(adminConnectionString, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
