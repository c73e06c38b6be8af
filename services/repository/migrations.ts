/**
 * Migration n takes the database from version n - 1 to n. A released migration never changes: add another.
 * That is also why the SQL spells out its limits and kinds instead of reading them from the domain.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE kinds (
    kind TEXT PRIMARY KEY,
    side TEXT NOT NULL CHECK (side IN ('asset', 'liability'))
  ) STRICT, WITHOUT ROWID;

  INSERT INTO kinds VALUES
    ('cash', 'asset'), ('investment', 'asset'), ('real_estate', 'asset'), ('vehicle', 'asset'),
    ('crypto', 'asset'), ('other_asset', 'asset'), ('mortgage', 'liability'), ('loan', 'liability'),
    ('credit_card', 'liability'), ('other_debt', 'liability');

  CREATE TABLE accounts (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    kind TEXT NOT NULL REFERENCES kinds,
    balance INTEGER NOT NULL CHECK (balance BETWEEN 0 AND 99999999999999),
    note TEXT NOT NULL,
    archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
    sort_order INTEGER NOT NULL,
    balance_as_of TEXT NOT NULL CHECK (balance_as_of IS date(balance_as_of)),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT;

  -- Totals are text because a phone reads integers as doubles, and a total may not fit in one.
  CREATE TABLE snapshots (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL UNIQUE CHECK (date IS date(date)),
    currency TEXT NOT NULL CHECK (length(currency) = 3),
    note TEXT NOT NULL,
    created_at TEXT NOT NULL,
    total_assets TEXT NOT NULL CHECK (total_assets NOT GLOB '*[^0-9]*'),
    total_liabilities TEXT NOT NULL CHECK (total_liabilities NOT GLOB '*[^0-9]*'),
    kind_totals TEXT NOT NULL CHECK (json_valid(kind_totals) AND kind_totals <> '{}')
  ) STRICT;

  -- account_id is no foreign key: a line outlives its account.
  CREATE TABLE snapshot_lines (
    snapshot_id TEXT NOT NULL REFERENCES snapshots ON DELETE CASCADE,
    account_id TEXT NOT NULL,
    position INTEGER NOT NULL,
    account_name TEXT NOT NULL CHECK (account_name <> ''),
    kind TEXT NOT NULL REFERENCES kinds,
    balance INTEGER NOT NULL CHECK (balance BETWEEN 0 AND 99999999999999),
    PRIMARY KEY (snapshot_id, account_id)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE documents (
    name TEXT PRIMARY KEY CHECK (name IN ('settings', 'entitlement', 'drafts')),
    value TEXT NOT NULL CHECK (json_valid(value))
  ) STRICT;
  `,

  // Accounts gain a factor, and the day that they were last valued: the first of the latest run of snapshots
  // with their balance. Drafts gain their day, which is unknown, and stamps, taken from what is stored now.
  `
  ALTER TABLE accounts ADD COLUMN valued_on TEXT NOT NULL DEFAULT '1900-01-01' CHECK (valued_on IS date(valued_on));
  ALTER TABLE accounts ADD COLUMN factor_mode TEXT CHECK (factor_mode IN ('units', 'share'));
  ALTER TABLE accounts ADD COLUMN factor_value TEXT
    CHECK ((factor_value IS NULL) = (factor_mode IS NULL) AND factor_value NOT GLOB '*[^0-9]*');
  ALTER TABLE accounts ADD COLUMN factor_price TEXT
    CHECK ((factor_price IS NULL) = (factor_mode IS NULL) AND factor_price NOT GLOB '*[^0-9]*');

  UPDATE accounts SET valued_on = coalesce((
    SELECT min(date) FROM snapshots CROSS JOIN snapshot_lines ON snapshot_id = snapshots.id AND account_id = accounts.id
    WHERE date <= accounts.balance_as_of AND date > coalesce((
      SELECT max(other.date) FROM snapshots AS other
      CROSS JOIN snapshot_lines AS line ON line.snapshot_id = other.id AND line.account_id = accounts.id
      WHERE other.date <= accounts.balance_as_of AND line.balance <> accounts.balance
    ), '')
  ), balance_as_of);

  UPDATE documents SET value = (
    SELECT json_group_object(draft.key, json_object(
      'day', NULL,
      'date', draft.value ->> 'date',
      'base', 'live',
      'typed', json(draft.value -> 'typed'),
      'stamps', json((
        SELECT json_group_object(typed.key, coalesce(iif(
          draft.key = 'new',
          (SELECT side || ' ' || balance || ' ' || balance_as_of || ' ' || archived
           FROM accounts JOIN kinds USING (kind) WHERE accounts.id = typed.key),
          (SELECT side || ' ' || balance
           FROM snapshot_lines JOIN kinds USING (kind) WHERE snapshot_id = draft.key AND account_id = typed.key)
        ), '')) FROM json_each(draft.value, '$.typed') AS typed
      )),
      'note', nullif(draft.value ->> 'note', coalesce(snapshots.note, '')),
      'noteFrom', coalesce(snapshots.note, '')
    )) FROM json_each(documents.value) AS draft LEFT JOIN snapshots ON snapshots.id = draft.key
  ) WHERE name = 'drafts';
  `,

  // Lines gain their factor, and accounts the day that theirs last changed. A draft's typed rows gain what they
  // started from, out of their stamps: `side balance day archived mode value`, or only the first two in a correction.
  `
  ALTER TABLE snapshot_lines ADD COLUMN factor TEXT CHECK (factor IS NULL OR json_valid(factor));
  ALTER TABLE accounts ADD COLUMN factor_since TEXT NOT NULL DEFAULT '1900-01-01' CHECK (factor_since IS date(factor_since));
  UPDATE accounts SET factor_since = valued_on;

  UPDATE documents SET value = (
    SELECT json_group_object(draft.key, json_set(
      json_remove(draft.value, '$.base', '$.typed', '$.stamps'),
      '$.source', CASE draft.value ->> 'base' WHEN 'live' THEN NULL WHEN 'empty' THEN 'empty' ELSE 'earlier' END,
      '$.startedUnder', NULL,
      '$.rows', json((
        SELECT json_group_object(typed.id, json_patch('{"givenForDate":[]}', json_object(
          'text', (SELECT value FROM json_each(draft.value, '$.typed') WHERE key = typed.id),
          'factorText', (SELECT value FROM json_each(draft.value, '$.typed') WHERE key = typed.id || '/factor'),
          'accountName', coalesce(line.account_name, accounts.name),
          'kind', coalesce(line.kind, accounts.kind),
          'liveBalance', iif(stamp ->> 2 IS NULL, CAST(accounts.balance AS TEXT), stamp ->> 1),
          'factor', json(iif(stamp ->> 4 IS NULL, NULL, json_object(
            'mode', stamp ->> 4, 'value', stamp ->> 5, 'price', iif(factor_mode = stamp ->> 4, factor_price, '0')
          )))
        )))
        FROM (
          SELECT key AS id, '["' || replace(value, ' ', '","') || '"]' AS stamp FROM json_each(draft.value, '$.stamps')
        ) AS typed
        LEFT JOIN accounts ON accounts.id = typed.id
        LEFT JOIN snapshot_lines AS line
          ON line.snapshot_id = iif(draft.key = 'new', draft.value ->> 'base', draft.key) AND line.account_id = typed.id
        WHERE coalesce(line.account_id, accounts.id) IS NOT NULL
      ))
    )) FROM json_each(documents.value) AS draft
  ) WHERE name = 'drafts';
  `,
];
