import { sql, type Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('users')
    .addColumn('id', 'uuid', (column) => column.primaryKey().defaultTo(sql`gen_random_uuid()`))
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('created_at', 'timestamptz', (column) => column.notNull().defaultTo(sql`now()`))
    .execute();

  const expiringTable = (name: string, key: string) =>
    schema
      .createTable(name)
      .addColumn(key, 'bytea', (column) => column.primaryKey())
      .addColumn('expires_at', 'timestamptz', (column) => column.notNull());

  await expiringTable('mailed_codes', 'attempt_hash')
    .addColumn('email', 'text', (column) => column.notNull())
    .addColumn('code_hash', 'bytea', (column) => column.notNull())
    .addColumn('tries_left', 'integer', (column) => column.notNull())
    .execute();

  await expiringTable('grants', 'grant_hash')
    .addColumn('user_id', 'uuid', (column) =>
      column.notNull().references('users.id').onDelete('cascade'),
    )
    .addColumn('challenge', 'text', (column) => column.notNull())
    .addColumn('redirect_uri', 'text', (column) => column.notNull())
    .execute();

  await expiringTable('sessions', 'token_hash')
    .addColumn('user_id', 'uuid', (column) => column.references('users.id').onDelete('set null'))
    .addColumn('grant_hash', 'bytea', (column) => column.notNull().unique())
    .execute();
  await schema.createIndex('sessions_user_id').on('sessions').column('user_id').execute();

  await expiringTable('rate_limits', 'key_hash')
    .addColumn('used', 'integer', (column) => column.notNull())
    .execute();
}
