import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('submissions')
    .addColumn('request_hash', 'bytea', (column) => column.primaryKey())
    .addColumn('scope_hash', 'bytea', (column) => column.notNull())
    .addColumn('encrypted_response', 'bytea')
    .addColumn('expires_at', 'timestamptz', (column) => column.notNull())
    .execute();
  await schema
    .createIndex('submissions_scope_hash')
    .on('submissions')
    .column('scope_hash')
    .execute();
}
