import {
  isOpen,
  type NewRequestEvent,
  partyFor,
  type RequestStatus,
  statusAfterComment,
} from '@tenant-resident/contract';
import { maySeeRequest, requestParties } from '../../access';
import { newId } from '../../db/ids';
import { bit, type Tables } from '../../db/schema';
import type { View } from '../../http/call';
import { ApiError, forbidden } from '../../http/errors';
import { type Announce, authorIfEntitled } from '../push/announce';
import type { RequestRow } from './store';

type EventContent = Pick<Tables['request_events'], 'kind' | 'from_status' | 'to_status' | 'text'>;

const PARTY_NAMES = { author: 'the resident who filed it', household: 'the household', staff: 'staff' };
const inWords = (status: RequestStatus): string => status.replace('_resident', '').replace('_', ' ');

async function appendEvent(
  { db, caller, now }: View,
  requestId: string,
  byStaff: boolean,
  content: EventContent,
): Promise<string> {
  const id = newId();
  const position = db
    .selectFrom('request_events')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('request_id', '=', requestId);
  const author = { author_id: caller.userId, by_staff: bit(byStaff) };
  await db
    .insertInto('request_events')
    .values({ ...content, ...author, id, request_id: requestId, position, created_at: now.toISOString() })
    .execute();
  return id;
}

/** The status that the event leads to, and whether the caller acts as staff. Throws if they may not add it. */
function judge({ caller, now }: View, request: RequestRow, to: RequestStatus | undefined): [RequestStatus, boolean] {
  const parties = requestParties(caller, request);
  if (!to) {
    if (!isOpen(request.status)) {
      throw new ApiError('conflict', `This request is ${inWords(request.status)}, and takes no more comments.`);
    }
    return [statusAfterComment(request.status, parties), !parties.includes('household')];
  }

  const party = partyFor(request, to, now);
  if (!party) {
    throw new ApiError(
      'invalid_transition',
      `This request is ${inWords(request.status)}, and cannot now be set to ${inWords(to)}.`,
    );
  }
  if (!parties.includes(party)) throw forbidden(`Only ${PARTY_NAMES[party]} can make this change.`);
  return [to, party === 'staff'];
}

/** Adds a comment or a status change, and returns its id. */
export async function addEvent(
  view: View,
  request: RequestRow,
  event: NewRequestEvent,
  announce: Announce,
): Promise<string> {
  const [status, byStaff] = judge(view, request, event.to_status);
  const changed = status !== request.status;
  const change: EventContent = { kind: 'status_change', from_status: request.status, to_status: status, text: null };
  const comment: EventContent = { kind: 'comment', from_status: null, to_status: null, text: event.text ?? null };

  const id = await appendEvent(view, request.id, byStaff, event.text ? comment : change);
  if (event.text && changed) await appendEvent(view, request.id, byStaff, change);

  const updated_at = view.now.toISOString();
  const resolved_at = status === 'resolved' ? updated_at : request.resolved_at;
  await view.db.updateTable('requests').set({ status, updated_at, resolved_at }).where('id', '=', request.id).execute();

  const requester = byStaff || changed ? request.created_by : null;
  await announce(view, { type: 'request', id: request.id }, event.text ? 'request_comment' : 'request_status', {
    staff_of: byStaff ? undefined : request.building_id,
    user_id: await authorIfEntitled(view.db, requester, (author) => maySeeRequest(author, request)),
  });
  return id;
}
