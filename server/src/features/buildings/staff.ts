import { compiled } from '../../db/compiled';
import { newId } from '../../db/ids';
import type { Db } from '../../db/schema';

/** False if the address was assigned already. */
export async function addStaff(db: Db, building_id: string, email: string): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('staff_assignments')
    .values({ id: newId(), building_id, email, user_id: null })
    .onConflict((conflict) => conflict.columns(['email', 'building_id']).doNothing())
    .executeTakeFirstOrThrow();
  return Boolean(numInsertedOrUpdatedRows);
}

/** Takes the address that was assigned or the one that the account has now. Returns whether either was staff. */
export async function removeStaff(db: Db, buildingId: string, email: string): Promise<boolean> {
  const linked = db.selectFrom('staff_assignments').select('user_id').where('email', '=', email);
  const renamed = db.selectFrom('users').select('id').where('email', '=', email);
  const { numDeletedRows } = await db
    .deleteFrom('staff_assignments')
    .where('building_id', '=', buildingId)
    .where((eb) => eb.or([eb('email', '=', email), eb('user_id', 'in', linked), eb('user_id', 'in', renamed)]))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

const assignmentsOf = compiled((db, { email }: { email: string }) =>
  db.selectFrom('staff_assignments').select('user_id').where('email', '=', email),
);

export async function hasUnclaimedAssignment(db: Db, email: string): Promise<boolean> {
  return (await assignmentsOf(db, { email })).some((assignment) => assignment.user_id === null);
}

export async function claimAssignments(db: Db, email: string, user_id: string): Promise<void> {
  await db
    .updateTable('staff_assignments')
    .set({ user_id })
    .where('email', '=', email)
    .where('user_id', 'is', null)
    .execute();
}
