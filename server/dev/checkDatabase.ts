import { dropDevDatabase, getDevDatabaseUrl, runServerStatement } from './devDatabase';

const INSTRUCTIONS = `
Start MySQL 8.4 or MariaDB 10.11 on 127.0.0.1:3306 and run this once as its administrator:

  CREATE USER copriti@'127.0.0.1' IDENTIFIED BY 'copriti';
  GRANT ALL ON \`copriti%\`.* TO copriti@'127.0.0.1';

Or set DATABASE_URL=mysql://USER:PASSWORD@HOST:PORT/NAME, for a user who may create databases named NAME_*.`;

try {
  const databaseUrl = getDevDatabaseUrl('check');
  await runServerStatement(databaseUrl, 'CREATE DATABASE IF NOT EXISTS ??');
  await dropDevDatabase(databaseUrl);
} catch (error) {
  console.error(`The database is not usable: ${String(error)}\n${INSTRUCTIONS}`);
  process.exitCode = 1;
}
