import { chosenStaffPlace, managedInvitation, managedTenancy, managedUnit } from '../../access';
import type { Handlers } from '../../http/call';
import { callerById } from '../account/callers';
import { dropDevice } from '../push/store';
import { invite, revokeInvitation } from './invitations';
import { endTenancy } from './lifecycle';
import { findActiveTenancy, findInvitation, findUnit, listInvitations, listUnits, presentInvitation } from './store';

export const householdRoutes: Handlers<
  'listUnits' | 'endTenancy' | 'listInvitations' | 'createInvitation' | 'revokeInvitation'
> = {
  listUnits: ({ db, caller, query, now }) =>
    listUnits(db, chosenStaffPlace(caller, query.building_id).building.id, query.cursor, now.toISOString()),

  listInvitations: ({ db, caller, query, now }) =>
    listInvitations(db, chosenStaffPlace(caller, query.building_id).building.id, query.cursor, now.toISOString()),

  createInvitation: ({ body, write }) =>
    write(async ({ db, caller, now }) => {
      const unit = managedUnit(caller, await findUnit(db, body.unit_id));
      return presentInvitation({ ...(await invite(db, unit, body, now)), unit_label: unit.label }, now.toISOString());
    }),

  revokeInvitation: ({ params, write }) =>
    write(async ({ db, caller, now }) =>
      revokeInvitation(db, managedInvitation(caller, await findInvitation(db, params.id)), now),
    ),

  endTenancy: ({ params, write }) =>
    write(async ({ db, caller, now }) => {
      const tenancy = managedTenancy(caller, await findActiveTenancy(db, params.id));
      await endTenancy(db, tenancy, now);
      // An account without access could no longer drop them itself.
      if (!(await callerById(db, tenancy.user_id))) await dropDevice(db, tenancy.user_id);
    }),
};
