/** expo-sqlite's native module over sql.js: real SQL, kept in the mock file system between launches. */
import { File } from 'expo-file-system';

const open = new Set();

export const sqlite = {
  /** Called before each statement. Throwing from it fails the statement. */
  beforeStatement: null,
  file: () => new File('file:///mock/document/SQLite/net-worth.db'),
  /** Runs SQL on the app's own connection. */
  query: (sql) => [...open][0].db.exec(sql)[0]?.values ?? [],
  failOnce(pattern) {
    sqlite.beforeStatement = (sql) => {
      if (!pattern.test(sql)) return;
      sqlite.beforeStatement = null;
      throw new Error('disk I/O error');
    };
  },
  /** Ends every connection as the death of the process would. */
  kill: () => [...open].forEach((connection) => connection.close()),
};

class NativeDatabase {
  constructor(path) {
    this.file = new File(`file://${path}`);
  }

  async initAsync() {
    // The copy is made in sql.js's own realm, whose arrays it recognises.
    this.db = new globalThis.sqlJs.Database(
      this.file.exists ? Buffer.from(this.file.bytesSync()) : undefined,
    );
    open.add(this);
  }

  async execAsync(source) {
    for (const statement of this.db.iterateStatements(source)) {
      try {
        sqlite.beforeStatement?.(statement.getSQL());
        statement.run();
      } finally {
        statement.free();
      }
    }
  }

  async prepareAsync(statement, source) {
    statement.source = source;
  }

  close() {
    open.delete(this);
    try {
      this.file.write(new Uint8Array(this.db.export()));
    } catch {
      // sql.js cannot export what is not a database, and SQLite would not have written to it.
    }
    this.db.close();
  }

  closeAsync = async () => this.close();
}

class NativeStatement {
  async runAsync({ db }, params) {
    this.failed = true;
    sqlite.beforeStatement?.(this.source);
    // As on iOS, a bigint is bound as NULL.
    this.values = Object.values(params).map((value) => (typeof value === 'bigint' ? null : value));
    [this.result] = db.exec(this.source, this.values);
    this.failed = false;
    return {
      lastInsertRowId: 0,
      changes: db.getRowsModified(),
      firstRowValues: this.result?.values[0] ?? [],
    };
  }

  getColumnNamesAsync = async () => this.result?.columns ?? [];
  // As in SQLite, stepping a finished statement runs it again.
  stepAsync = async ({ db }) => db.exec(this.source, this.values)[0]?.values[0] ?? null;

  async finalizeAsync() {
    if (this.failed) throw new Error('Error finalizing statement');
  }
}

export const nativeModule = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/mock/document/SQLite',
  ensureDatabasePathExistsAsync: async () => undefined,
};
