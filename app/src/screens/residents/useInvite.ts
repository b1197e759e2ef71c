import type { Invitation } from '@tenant-resident/contract';
import { useFeedback } from '../../context/feedback';
import { useUnitActions } from '../../context/queries/units';
import { failureOf } from '../../utils/api/failure';
import { householdNames, listed } from '../../utils/text/labels';

/** Invites or renews. Where the unit has other people, it asks first, and gives undefined if the answer is no. */
export function useInvite(): (email: string, unitId: string) => Promise<Invitation | undefined> {
  const { invite, fetchUnit } = useUnitActions();
  const { confirm } = useFeedback();

  return async (email, unit_id) => {
    try {
      return await invite({ email, unit_id, join_household: false });
    } catch (error) {
      if (failureOf(error).kind !== 'unit_occupied') throw error;
    }

    const unit = await fetchUnit(unit_id);
    const others =
      unit && householdNames({ ...unit, invitations: unit.invitations.filter((other) => other.email !== email) });
    const together = await confirm({
      title: 'Do they live together?',
      message:
        `${email} would join ${listed(others ?? []) || 'the people of this unit'}, and see the household’s lease, ` +
        'other documents and requests, earlier ones too. If this is a new tenant, remove the others first.',
      confirmLabel: 'Yes, they live together',
      cancelLabel: 'No, do not invite',
    });
    return together ? invite({ email, unit_id, join_household: true }) : undefined;
  };
}
