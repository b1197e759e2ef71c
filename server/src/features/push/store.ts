import { compiled } from '../../db/compiled';
import type { Db, Tables } from '../../db/schema';
import type { Audience } from './announce';

type Device = Tables['devices'];
type Toggle = 'notify_notices' | 'notify_requests' | 'notify_board';

const NOBODY = '';

export async function addDevice(db: Db, user_id: string, token: string): Promise<void> {
  await db
    .insertInto('devices')
    .values({ token, user_id })
    .onConflict((conflict) => conflict.column('token').doUpdateSet({ user_id }))
    .execute();
}

/** Without a token, drops all of the user's. */
export async function dropDevice(db: Db, userId: string, token?: string): Promise<void> {
  const devices = db.deleteFrom('devices').where('user_id', '=', userId);
  await (token ? devices.where('token', '=', token) : devices).execute();
}

export function devicesOf(db: Db, audience: Audience, toggle: Toggle): Promise<Device[]> {
  const people = db
    .selectFrom('units')
    .innerJoin('tenancies', 'tenancies.unit_id', 'units.id')
    .select((eb) => eb.ref('tenancies.user_id').$castTo<string | null>().as('user_id'))
    .where('units.building_id', '=', audience.residents_of ?? NOBODY)
    .where((eb) => eb('tenancies.active', '=', eb.lit(1)))
    .union(
      db
        .selectFrom('staff_assignments')
        .select('user_id')
        .where('building_id', '=', audience.staff_of ?? NOBODY),
    )
    .union(
      db
        .selectFrom('users')
        .select('id as user_id')
        .where('id', '=', audience.user_id ?? NOBODY),
    );

  return db
    .selectFrom('devices')
    .innerJoin('users', 'users.id', 'devices.user_id')
    .select(['devices.token', 'devices.user_id'])
    .where('devices.user_id', 'in', people)
    .where(toggle, '=', 1)
    .execute();
}

const togglesOfDevice = compiled((db, device: Device) =>
  db
    .selectFrom('devices')
    .innerJoin('users', 'users.id', 'devices.user_id')
    .select(['notify_notices', 'notify_requests', 'notify_board'])
    .where('token', '=', device.token)
    .where('user_id', '=', device.user_id),
);

export async function stillWants(db: Db, device: Device, toggle: Toggle): Promise<boolean> {
  const [toggles] = await togglesOfDevice(db, device);
  return toggles?.[toggle] === 1;
}
