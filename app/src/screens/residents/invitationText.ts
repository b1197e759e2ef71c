import type { Invitation } from '@tenant-resident/contract';
import { useFeedback } from '../../context/feedback';
import { usePlace } from '../../context/session';
import { SERVER_URL } from '../../utils/device/server';
import { shareText } from '../../utils/device/share';
import { formatDate } from '../../utils/text/dates';

interface InvitationText {
  textOf(invitation: Invitation): string;
  share(invitation: Invitation): Promise<void>;
}

/** The server tells the invitee nothing, so staff pass this on. */
export function useInvitationText(): InvitationText {
  const { building } = usePlace();
  const { toast } = useFeedback();
  const textOf = ({ unit_label, email, expires_at }: Invitation): string =>
    `You are invited to unit ${unit_label} in ${building.name}. Open the Tenant Resident app, or ${SERVER_URL} in a browser, and sign in as ${email} before ${formatDate(expires_at)}.`;
  return {
    textOf,
    async share(invitation) {
      if ((await shareText(textOf(invitation))) === 'copied') toast('Copied. Paste it into a message to them.');
    },
  };
}
