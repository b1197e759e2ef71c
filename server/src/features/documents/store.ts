import { type Document, DOCUMENT_CATEGORIES, type Page } from '@tenant-resident/contract';
import { sql } from 'kysely';
import { confinedTo, type Place } from '../../access';
import { compiled } from '../../db/compiled';
import { AFTER_ALL, newId } from '../../db/ids';
import type { Db, Tables } from '../../db/schema';
import { idAfter, PAGE_ROWS, readCursor, toPage } from '../../http/paging';
import { containing, foldCase } from './search';

type Stored = Tables['documents'];
type Listed = Omit<Document, 'former_household'> & { closed_at: string | null };
export type DocumentRow = Listed & Pick<Stored, 'household_id' | 'file_key'>;

interface Scope {
  buildingId: string;
  /** Null for staff. */
  householdId: string | null;
}

const POSITION = idAfter('\\d');

/** Descending, these give the categories in their order, and the newest first within each. */
const sortKey = ({ category, id }: Pick<Stored, 'category' | 'id'>): string =>
  `${9 - DOCUMENT_CATEGORIES.indexOf(category)}${id}`;

const scopeOf = (place: Place): Scope => ({ buildingId: place.building.id, householdId: confinedTo(place) });

const documents = (db: Db) =>
  db
    .selectFrom('documents as d')
    .leftJoin('households as h', 'h.id', 'd.household_id')
    .leftJoin('units', 'units.id', 'h.unit_id')
    .select(['d.id', 'd.building_id', 'h.unit_id', 'units.label as unit_label', 'h.closed_at'])
    .select(['d.title', 'd.category', 'd.size_bytes', 'd.mime', 'd.created_at']);

const documentsIn = (db: Db, { buildingId, householdId }: Scope) =>
  documents(db)
    .where('d.building_id', '=', buildingId)
    .where(sql<boolean>`(d.household_id is null or d.household_id = coalesce(${householdId}, d.household_id))`);

const byId = compiled((db, { id }: { id: string }) =>
  documents(db).select(['d.household_id', 'd.file_key']).where('d.id', '=', id),
);

const newest = compiled((db, scope: Scope) => documentsIn(db, scope).orderBy('d.id', 'desc').limit(sql.lit(1)));

const matching = compiled((db, search: Scope & { pattern: string; before: string }) =>
  documentsIn(db, search)
    .where('d.sort_key', '<', search.before)
    .where(sql<boolean>`d.search_title like ${search.pattern} escape '!'`)
    .orderBy('d.sort_key', 'desc')
    .limit(sql.lit(PAGE_ROWS)),
);

export function presentDocument(row: Listed): Document {
  const { id, building_id, unit_id, unit_label, title, category, size_bytes, mime, created_at } = row;
  const former_household = row.closed_at !== null;
  return { id, building_id, unit_id, unit_label, former_household, title, category, size_bytes, mime, created_at };
}

export async function findDocument(db: Db, id: string): Promise<DocumentRow | undefined> {
  return (await byId(db, { id }))[0];
}

export async function newestDocument(db: Db, place: Place): Promise<Document | null> {
  const [row] = await newest(db, scopeOf(place));
  return row ? presentDocument(row) : null;
}

export async function listDocuments(
  db: Db,
  place: Place,
  search: string,
  cursor: string | undefined,
): Promise<Page<Document>> {
  const before = readCursor(cursor, POSITION) ?? AFTER_ALL;
  return toPage(
    await matching(db, { ...scopeOf(place), pattern: containing(search), before }),
    presentDocument,
    sortKey,
  );
}

export function documentRow(document: Omit<Stored, 'id' | 'search_title' | 'sort_key' | 'mime'>): Stored {
  const id = newId();
  const derived = { search_title: foldCase(document.title), sort_key: sortKey({ ...document, id }) };
  return { ...document, ...derived, id, mime: 'application/pdf' };
}
