import { randomUUID } from 'node:crypto';
import type { Case, Tombstone } from '../../domain/schemas/case';
import type { CheckIn } from '../../domain/schemas/checkIn';
import type { HistoryDetail } from '../../domain/schemas/history';
import { MASK, masksFor, type Masks } from './masking';

type Fields = Partial<Case>;

/** Every name and number that the case has held, since an old one may still stand in a sentence. */
function masksOf(record: Case) {
  const versions: Fields[] = [record, ...record.history.map(line => line.detail.overwritten ?? {})];
  const every = (pick: (fields: Fields) => (string | undefined)[]) =>
    versions.flatMap(pick).filter(value => value !== undefined);
  return masksFor(
    every(fields => [fields.contactName, fields.secondContactName, fields.signOff?.name]),
    every(fields => [fields.contactPhone, fields.secondContactPhone]),
  );
}

type Treatment = (value: string) => unknown;

/** What becomes of a field, by its name: on the case, on its records and in its history. */
function treatmentsWith({ inLabel, inProse }: Masks): Partial<Record<string, Treatment>> {
  const blank = () => '';
  const masked = () => MASK;
  return {
    contactName: blank,
    contactPhone: blank,
    secondContactName: blank,
    secondContactPhone: blank,
    accessNote: blank,
    signOff: () => null,
    annotations: () => [],
    caption: blank,
    // Messages between people name anyone in any way, so they go whole.
    text: masked,
    returnComment: masked,
    cancelReason: masked,
    // The technical record stays.
    siteAddress: inLabel,
    reference: inLabel,
    description: inProse,
    findings: inProse,
    recommendations: inProse,
    readingLabel: inProse,
    readingUnitName: inProse,
    seepageLocation: inProse,
    note: inProse,
  };
}

const NO_POSITION: Partial<CheckIn> = {
  locationStatus: 'unavailable',
  lat: null,
  lng: null,
  accuracyM: null,
  fixAgeS: null,
  lowAccuracy: false,
};

/** The case without its contacts, positions, signatures and photos. */
export function erasedCase(record: Case, now: string): Case {
  const treatments = treatmentsWith(masksOf(record));
  const treat = <Row extends object>(row: Row) =>
    Object.fromEntries(
      Object.entries(row).map(([field, value]) => {
        const treatment = treatments[field];
        return [field, value && treatment ? treatment(value) : value];
      }),
    ) as Row;
  const treatDetail = ({ item, previousItem, overwritten, ...rest }: HistoryDetail) => ({
    ...treat(rest),
    item: item && treat(item),
    previousItem: previousItem && treat(previousItem),
    overwritten: overwritten && treat(overwritten),
  });
  const gone: Omit<Tombstone, 'id'> = {
    kind: 'photo',
    deletedAt: now,
    recordedAt: null,
    photoIds: [],
  };
  const byOperator = { id: randomUUID(), caseId: record.id, actorId: null, actorName: '' };

  return {
    ...treat(record),
    checkIns: record.checkIns.map(checkIn => ({ ...checkIn, ...NO_POSITION })),
    items: record.items.map(treat),
    notes: record.notes.map(treat),
    photos: [],
    tombstones: [...record.tombstones, ...record.photos.map(({ id }) => ({ id, ...gone }))],
    history: [
      ...record.history.map(line => ({ ...line, detail: treatDetail(line.detail) })),
      { ...byOperator, action: 'erased', at: now, detail: {} },
    ],
    // Marks the fields as edited, which is what makes a save rebuild the search text.
    editedAt: { ...record.editedAt, contactName: now, contactPhone: now },
    rev: record.rev + 1,
    updatedAt: now,
  };
}
