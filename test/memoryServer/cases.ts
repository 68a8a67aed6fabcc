import { hash, randomUUID } from 'node:crypto';
import { assertMayChange, mayRead } from '../../domain/access';
import { formatCaseNo, inListOrder, tallyStatuses } from '../../domain/caseList';
import { CHANGE_ROUTES } from '../../domain/changeRoutes';
import { applyChange } from '../../domain/changes/applyChange';
import { openCase } from '../../domain/changes/openCase';
import { hongKongDate, toInstant } from '../../domain/dates';
import { Refusal } from '../../domain/errors';
import * as inputs from '../../domain/schemas/caseInput';
import { siteChangeSchema, subjectOf } from '../../domain/schemas/change';
import { assertAdmin } from './accounts';
import { raiseAlerts } from './alerts';

const OFFICE_INPUTS = {
  edit: inputs.caseEditSchema,
  return: inputs.returnSchema,
  close: inputs.closeSchema,
  cancel: inputs.cancelSchema,
};

export const casesOf = (tables, user) =>
  [...tables.cases.values()].filter(record => mayRead(record, user));

export function caseRoutes({ tables, clock, once }) {
  const contextFor = actor => ({ actor, now: toInstant(clock.now()), newId: randomUUID });
  const assignmentTo = id => ({ assignee: id && tables.users.get(id) });
  const visible = (user, id) => casesOf(tables, user).find(record => record.id === id);

  function read({ user, params }) {
    const record = visible(user, params.id);
    if (!record) throw new Refusal('not_found');
    return record;
  }

  function save(outcome) {
    tables.cases.set(outcome.case.id, outcome.case);
    tables.assignments.add(`${outcome.case.id} ${outcome.case.assigneeId}`);
    raiseAlerts(tables, outcome);
    return { case: outcome.case };
  }

  const write = (request, id, operation, outcomeOf) =>
    once(request, operation, () => save(outcomeOf())) ?? {
      replayed: true,
      case: visible(request.user, id),
    };

  function changeFor(op, input) {
    if (op in OFFICE_INPUTS) return { op, payload: OFFICE_INPUTS[op].parse(input) };
    if (op !== 'assign') return siteChangeSchema.parse({ op, payload: input });
    return { op, payload: assignmentTo(inputs.assignmentSchema.parse(input).assigneeId) };
  }

  function change(request, op, input) {
    const [{ user, params }, wanted] = [request, changeFor(op, input)];
    return write(request, params.id, `${op} ${params.id} ${subjectOf(wanted)}`, () => {
      const record = tables.cases.get(params.id);
      assertMayChange(record, op, user, tables.assignments.has(`${params.id} ${user.id}`));
      return applyChange(record, wanted, contextFor(user));
    });
  }

  const changeRoutes = Object.entries(CHANGE_ROUTES).map(([op, { method, path }]) => [
    `${method} ${path}`,
    request => {
      const { query, body, params } = request;
      return change(request, op, { id: params.recordId, ...query, ...body });
    },
  ]);

  const collectionRoutes = ['checkIns', 'items', 'photos'].map(name => [
    `GET /cases/:id/${name.toLowerCase()}`,
    request => ({ [name]: read(request)[name] }),
  ]);

  return {
    ...Object.fromEntries([...changeRoutes, ...collectionRoutes]),

    'GET /cases'({ user }) {
      const cases = casesOf(tables, user).sort(inListOrder);
      return { cases, counts: tallyStatuses(cases), nextCursor: null };
    },

    'GET /cases/:id': request => ({ case: read(request) }),

    'POST /cases'(request) {
      assertAdmin(request.user);
      const { id, assigneeId, updatedAt, ...fields } = inputs.newCaseSchema.parse(request.body);
      const year = Number(hongKongDate(clock.now()).slice(0, 4));
      const opening = { id, fields, assignment: assigneeId && assignmentTo(assigneeId) };
      return write(request, id, `create ${id}`, () =>
        openCase(opening, formatCaseNo(year, tables.cases.size + 1), contextFor(request.user)),
      );
    },

    /** Any bytes pass for a picture here, and are their own thumbnail. */
    async 'POST /cases/:id/photos'(request) {
      const meta = JSON.parse(request.body.get('meta'));
      const bytes = Buffer.from(await request.body.get('file').arrayBuffer());
      const objectKey = `${hash('sha1', `${request.params.id} ${meta.id}`)}.jpg`;
      const sha256 = hash('sha256', bytes);
      const file = { objectKey, sha256, width: 64, height: 48, uploadState: 'done' };
      const reply = change(request, 'addPhoto', { ...meta, file });
      if (!tables.files.has(objectKey)) tables.files.set(objectKey, bytes);
      return { ...reply, objectKey };
    },

    'GET /photos/:key'({ user, params: { key } }) {
      const photos = casesOf(tables, user).flatMap(record => record.photos);
      if (!photos.some(photo => photo.objectKey === key)) throw new Refusal('not_found');
      return Buffer.from(tables.files.get(key));
    },
  };
}
