// A household is one stay in one unit. Its records stay with it, and so never reach the unit's next tenant.
import { sql } from 'kysely';
import { newId } from '../../db/ids';
import type { Db } from '../../db/schema';

export interface Members {
  residents: string[];
  invitees: { id: string; email: string }[];
}

async function findOpenHousehold(db: Db, unitId: string): Promise<string | undefined> {
  const open = db.selectFrom('households').select('id').where('unit_id', '=', unitId).where('closed_at', 'is', null);
  return (await open.executeTakeFirst())?.id;
}

export async function openHousehold(db: Db, unit_id: string): Promise<string> {
  const open = await findOpenHousehold(db, unit_id);
  if (open) return open;
  const id = newId();
  await db.insertInto('households').values({ id, unit_id, closed_at: null }).execute();
  return id;
}

/** The addresses in a unit's open household. Only an open one has active tenancies or pending invitations. */
export async function membersOf(db: Db, unitId: string): Promise<Members> {
  const residents = await db
    .selectFrom('tenancies')
    .innerJoin('users', 'users.id', 'tenancies.user_id')
    .select('email')
    .where('unit_id', '=', unitId)
    .where('active', '=', sql.lit(1))
    .execute();
  const invitees = await db
    .selectFrom('invitations')
    .select(['id', 'email'])
    .where('unit_id', '=', unitId)
    .where('status', '=', sql.lit('pending'))
    .execute();
  return { residents: residents.map((resident) => resident.email), invitees };
}

async function closeHousehold(db: Db, unitId: string, now: Date): Promise<void> {
  const id = await findOpenHousehold(db, unitId);
  if (!id) return;
  await db.updateTable('households').set({ closed_at: now.toISOString() }).where('id', '=', id).execute();
  await db.updateTable('requests').set({ access_allowed: 0 }).where('household_id', '=', id).execute();
  await db
    .updateTable('invitations')
    .set({ status: 'revoked' })
    .where('unit_id', '=', unitId)
    .where('status', '=', sql.lit('pending'))
    .execute();
}

export async function endTenancy(db: Db, tenancy: { id: string; unit_id: string }, now: Date): Promise<void> {
  await db.updateTable('tenancies').set({ active: 0 }).where('id', '=', tenancy.id).execute();
  const { residents } = await membersOf(db, tenancy.unit_id);
  if (residents.length === 0) await closeHousehold(db, tenancy.unit_id, now);
}

export async function closeIfDeserted(db: Db, unitId: string, now: Date): Promise<void> {
  const { residents, invitees } = await membersOf(db, unitId);
  if (residents.length + invitees.length === 0) await closeHousehold(db, unitId, now);
}
