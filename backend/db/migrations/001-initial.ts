import { sql, type ColumnDefinitionBuilder, type Kysely } from 'kysely';

/** Text that is only ever matched whole, so its indexes need no language's sort order. */
const opaque = sql`text collate "C"`;

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const primary = (column: ColumnDefinitionBuilder) => column.primaryKey();
const owner = (column: ColumnDefinitionBuilder) =>
  column.notNull().references('users.id').onDelete('cascade');

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('users')
    .addColumn('id', 'uuid', primary)
    .addColumn('provider', 'text', required)
    .addColumn('display_name', 'text')
    .addColumn('email', 'text')
    .addColumn('sealed_grant', 'text')
    .addColumn('version', 'bigint', (column) => column.notNull().defaultTo(0))
    .addColumn('checkpoint', opaque)
    .execute();

  await schema
    .createTable('sessions')
    .addColumn('token_hash', opaque, primary)
    .addColumn('user_id', 'uuid', owner)
    .addColumn('created_at', 'timestamptz', (column) => column.notNull().defaultTo(sql`now()`))
    .execute();
  await schema.createIndex('sessions_by_user').on('sessions').column('user_id').execute();

  await schema
    .createTable('sign_in_attempts')
    .addColumn('state', opaque, primary)
    .addColumn('provider', 'text', required)
    .addColumn('challenge', 'text', required)
    .addColumn('app_state', 'text', required)
    .addColumn('return_url', 'text', required)
    .addColumn('expires_at', 'timestamptz', required)
    .execute();

  await schema
    .createTable('sign_in_tickets')
    .addColumn('id_token_hash', opaque, primary)
    .addColumn('expires_at', 'timestamptz', required)
    .execute();

  await schema
    .createTable('entries')
    .addColumn('user_id', 'uuid', owner)
    .addColumn('id', 'uuid', required)
    .addColumn('version', 'bigint', required)
    .addColumn('photo_key', opaque)
    .addColumn('body', 'text', required)
    .addPrimaryKeyConstraint('entries_pkey', ['user_id', 'id'])
    .execute();
  // Partial, so that neither can be picked for a look-up by ID while statistics lag a first sync.
  await schema
    .createIndex('entries_by_version')
    .unique()
    .on('entries')
    .columns(['user_id', 'version'])
    .where('version', '>', 0)
    .execute();
  await schema
    .createIndex('entries_by_photo')
    .on('entries')
    .columns(['user_id', 'photo_key'])
    .where('photo_key', 'is not', null)
    .execute();

  await schema
    .createTable('checkpoints')
    .addColumn('user_id', 'uuid', owner)
    .addColumn('checkpoint', opaque, required)
    .addPrimaryKeyConstraint('checkpoints_pkey', ['user_id', 'checkpoint'])
    .execute();

  await schema
    .createTable('loose_photos')
    .addColumn('user_id', 'uuid', owner)
    .addColumn('key', opaque, required)
    .addColumn('due_at', 'timestamptz', required)
    .addPrimaryKeyConstraint('loose_photos_pkey', ['user_id', 'key'])
    .execute();
}
