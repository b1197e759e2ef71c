import { randomBytes } from 'node:crypto';
import { type Kysely, type Migration, PostgresAdapter, sql } from 'kysely';

// `key` is text that compares by its bytes, whatever the database's locale.
const schema = (key: string): string => `
  create table secrets (name ${key} primary key, value text not null);

  create table buildings (
    id ${key} primary key, name text not null, street_line text not null, board_version text not null
  );
  create table units (
    id ${key} primary key, building_id ${key} not null references buildings (id),
    label text not null, sort_key ${key} not null
  );
  create unique index units_in_order on units (building_id, sort_key);

  create table users (
    id ${key} primary key, uid ${key} not null unique, email ${key} not null, name text, phone text,
    notify_notices integer not null, notify_requests integer not null, notify_board integer not null,
    created_at ${key} not null
  );
  create table devices (
    token ${key} primary key, user_id ${key} not null references users (id) on delete cascade
  );
  create index devices_of_user on devices (user_id);

  create table staff_assignments (
    id ${key} primary key, building_id ${key} not null references buildings (id), email ${key} not null,
    user_id ${key} references users (id) on delete cascade
  );
  create unique index staff_by_email on staff_assignments (email, building_id);
  create index staff_by_user on staff_assignments (user_id, building_id);
  create index staff_of_building on staff_assignments (building_id);

  create table households (
    id ${key} primary key, unit_id ${key} not null references units (id), closed_at ${key}
  );
  create unique index one_open_household on households (unit_id) where closed_at is null;

  create table tenancies (
    id ${key} primary key, user_id ${key} not null references users (id) on delete cascade,
    household_id ${key} not null references households (id), unit_id ${key} not null references units (id),
    start_date text not null, active integer not null
  );
  create unique index one_active_tenancy on tenancies (user_id) where active = 1;
  create index tenancies_of_user on tenancies (user_id);
  create index residents_of_unit on tenancies (unit_id) where active = 1;

  create table invitations (
    id ${key} primary key, email ${key} not null, building_id ${key} not null references buildings (id),
    unit_id ${key} not null references units (id), household_id ${key} not null references households (id),
    status text not null, accepted_by ${key} references users (id) on delete cascade, expires_at ${key} not null
  );
  create index invitations_by_email on invitations (email);
  create index invitations_of_building on invitations (building_id, id);
  create index invitations_of_user on invitations (accepted_by);
  create unique index one_pending_invitation on invitations (unit_id, email) where status = 'pending';

  create table documents (
    id ${key} primary key, building_id ${key} not null references buildings (id),
    household_id ${key} references households (id), title text not null, search_title ${key} not null,
    category text not null, sort_key ${key} not null, file_key ${key} not null, size_bytes integer not null,
    mime text not null, uploaded_by ${key} references users (id) on delete set null, created_at ${key} not null
  );
  create index documents_in_order on documents (building_id, sort_key, household_id);
  create index documents_by_age on documents (building_id, id, household_id);
  create index documents_by_uploader on documents (uploaded_by);

  create table requests (
    id ${key} primary key, building_id ${key} not null references buildings (id),
    household_id ${key} not null references households (id),
    created_by ${key} references users (id) on delete set null,
    category text not null, title text not null, description text not null, access_allowed integer not null,
    status text not null, created_at ${key} not null, updated_at ${key} not null, resolved_at ${key}
  );
  create index requests_of_building on requests (building_id, id);
  create index requests_by_status on requests (building_id, status, id);
  create index open_requests on requests (building_id, id)
    where status in ('submitted', 'in_progress', 'waiting_resident');
  create index requests_of_household on requests (household_id, id);
  create index requests_by_author on requests (created_by);

  create table request_photos (
    file_key ${key} primary key, request_id ${key} not null references requests (id), position integer not null
  );
  create unique index photos_in_order on request_photos (request_id, position);

  create table request_events (
    id ${key} primary key, request_id ${key} not null references requests (id), position integer not null,
    author_id ${key} references users (id) on delete set null, by_staff integer not null, kind text not null,
    from_status text, to_status text, text text, created_at ${key} not null
  );
  create unique index events_in_order on request_events (request_id, position);
  create index events_by_author on request_events (author_id);

  create table posts (
    id ${key} primary key, building_id ${key} not null references buildings (id),
    author_id ${key} references users (id) on delete set null, title text not null, body text not null,
    photo_key ${key}, is_notice integer not null, pinned_until ${key}, hidden integer not null,
    report_count integer not null, comment_count integer not null, created_at ${key} not null, edited_at ${key}
  );
  create index posts_on_board on posts (building_id, id) where hidden = 0;
  create index notices_on_board on posts (building_id, id, pinned_until) where hidden = 0 and is_notice = 1;
  create index posts_to_review on posts (building_id, id) where hidden = 1 or report_count > 0;
  create index posts_by_author on posts (author_id);
  create unique index posts_by_photo on posts (photo_key) where photo_key is not null;

  create table comments (
    id ${key} primary key, post_id ${key} not null references posts (id) on delete cascade,
    author_id ${key} not null references users (id) on delete cascade,
    text text not null, created_at ${key} not null
  );
  create index comments_in_order on comments (post_id, id);
  create index comments_by_author on comments (author_id);

  create table reports (
    post_id ${key} not null references posts (id) on delete cascade,
    reporter_id ${key} not null references users (id) on delete cascade,
    created_at ${key} not null, primary key (post_id, reporter_id)
  );
  create index reports_by_reporter on reports (reporter_id);

  create table idempotency_keys (
    user_id ${key} not null references users (id) on delete cascade, key ${key} not null,
    fingerprint text not null, record_id text not null, primary key (user_id, key)
  );

  create table jobs (
    id ${key} primary key, kind text not null, payload text not null, attempts integer not null,
    due_at ${key} not null
  );
  create index jobs_by_due_time on jobs (due_at)`;

export const initial: Migration = {
  async up(db: Kysely<unknown>): Promise<void> {
    const key = db.getExecutor().adapter instanceof PostgresAdapter ? 'text collate "C"' : 'text';
    for (const statement of schema(key).split(';')) await sql.raw(statement).execute(db);
    await sql`insert into secrets values ('links', ${randomBytes(32).toString('hex')})`.execute(db);
  },
};
