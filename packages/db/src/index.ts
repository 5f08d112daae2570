export { Database, type Connection } from './database.js';
export { backUp, restore } from './embedded/backup.js';
export { FolderInUseError } from './embedded/folder-lock.js';
export { databaseErrorOf, isUnreachable, violates } from './errors.js';
export { jsonRow } from './json-row.js';
export { openDatabase, type DatabaseLocation } from './open.js';
export { PeerLink } from './peer-link.js';
export { parameter, parameters, statement, unawaited } from './statement.js';
export * from './tables/index.js';
