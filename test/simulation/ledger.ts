import assert from 'node:assert/strict';

/* A trace names a change by what the technician typed, so no check leans on the app's own keys. */
const MARKER_OF = {
  checkIn: () => '',
  submit: () => '',
  saveItem: payload => payload.note,
  editPhoto: payload => payload.caption,
  saveFindings: payload => payload.findings,
};

const OP_OF_ACTION = {
  checked_in: 'checkIn',
  submitted: 'submit',
  item_deleted: 'deleteItem',
  photo_added: 'addPhoto',
  photo_deleted: 'deletePhoto',
  note_added: 'addNote',
  signed_off: 'signOff',
};

/** Check-ins and submits carry nothing typed, so they are counted by user. */
const traceOf = (caseId, userId, { op, payload }) =>
  `${op} ${(MARKER_OF[op] ? MARKER_OF[op](payload) : payload.id) || userId} in ${caseId}`;

/** A caption or finding shows where it now stands, or in the line where it was overwritten or lost. */
function changeShownBy({ action, detail: { subjectId: id, item, overwritten } }) {
  if (item) return { op: 'saveItem', payload: item };
  if (overwritten?.caption) return { op: 'editPhoto', payload: overwritten };
  if (overwritten?.findings) return { op: 'saveFindings', payload: overwritten };
  const loser = overwritten ? 'signOff' : 'deleteItem';
  return { op: action === 'superseded' ? loser : OP_OF_ACTION[action], payload: { id } };
}

const tracesIn = record => [
  ...record.history.map(line => traceOf(record.id, line.actorId, changeShownBy(line))),
  ...record.photos.map(payload => traceOf(record.id, null, { op: 'editPhoto', payload })),
  traceOf(record.id, null, { op: 'saveFindings', payload: record }),
];

const countOf = (trace, traces) => traces.filter(each => each === trace).length;

/** What the technicians did and were told, kept apart from the phones. */
export function newLedger() {
  const changes = [];
  const discarded = [];
  const visible = [];

  /** A deleted photo need never be sent, and a correction stands in for a refused item. */
  function isWithdrawn(change) {
    const later = changes.slice(changes.indexOf(change) + 1);
    const isAbout = other => other !== change && other.payload.id === change.payload.id;
    return (
      changes.some(other => isAbout(other) && other.op === 'deletePhoto') ||
      (change.isFutureDated && later.some(isAbout))
    );
  }

  return {
    /** Returns the function to call once the app has said "Saved". */
    begin(caseId, userId, change) {
      const line = { ...change, trace: traceOf(caseId, userId, change), isSaved: false };
      changes.push(line);
      return () => (line.isSaved = true);
    },
    noteDiscarded: (userId, entry) => discarded.push(traceOf(entry.caseId, userId, entry)),
    noteVisible: (userId, entry) => visible.push(traceOf(entry.caseId, userId, entry)),

    assertNothingLostOrDoubled(cases) {
      const onServer = cases.flatMap(tracesIn);
      const begun = changes.map(change => change.trace);
      const owed = changes.flatMap(each => (each.isSaved && !isWithdrawn(each) ? each.trace : []));
      const accountedFor = [...onServer, ...visible, ...discarded];
      for (const trace of new Set(begun)) {
        assert(countOf(trace, onServer) <= countOf(trace, begun), `Arrived twice: ${trace}`);
        // Two people's deletions of one thing need only take effect once.
        const needed = Math.min(countOf(trace, owed), trace.startsWith('delete') ? 1 : Infinity);
        assert(countOf(trace, accountedFor) >= needed, `Lost: ${trace}`);
      }
    },
  };
}
