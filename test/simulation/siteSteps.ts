import { hongKongDate, SECOND, toInstant } from '../../domain/dates';
import { Refusal } from '../../domain/errors';
import * as input from '../support/inputs';
import { never } from '../support/time';

export const bytesOfPhoto = (jpeg, id) => Buffer.concat([jpeg, Buffer.from(id)]);

/** What a technician can do in an editor, which outlives its case and even its session. */
export function openEditor({ time, dice, ledger, jpeg, note }, { phone, name }, record) {
  const { work, actor, now } = phone.workspace;
  const typed = () => dice.id().slice(0, 13);

  async function attempt(change, act) {
    const confirm = ledger.begin(record.id, actor.id, change);
    try {
      await act();
    } catch (error) {
      if (!(error instanceof Refusal) && error.code !== 'not_saved') throw error;
      return note(name, 'save declined');
    }
    confirm();
    note(name, 'saved change');
  }

  const save = (op, payload, remarks?) =>
    attempt({ op, payload, ...remarks }, () =>
      work.save(record, updatedAt => [{ op, payload: { ...payload, updatedAt } }]),
    );

  const saveItem = (item, id = dice.id()) =>
    save(
      'saveItem',
      { ...item, id, note: typed() },
      { isFutureDated: item.inspectionDate > hongKongDate(time.now()) },
    );

  const withOneOf = (rows, act) => () => rows.length > 0 && act(dice.pick(rows));

  const editor = {
    checkIn() {
      const fix = { status: 'recorded', lat: 22.3, lng: 114.17, accuracyM: 9, takenAt: time.now() };
      const location = dice.chance(50) ? never() : time.sleep(3 * SECOND).then(() => fix);
      return attempt({ op: 'checkIn', payload: {} }, () => work.checkIn(record, location));
    },
    addPhoto() {
      const id = dice.id();
      const picture = { uri: `file:///tmp/${id}.jpg`, width: 64, height: 48 };
      const itemId = dice.chance(50) ? dice.pick(record.items)?.id : null;
      const photo = { id, picture, itemId, source: 'camera', takenAt: toInstant(now()) };
      phone.hardware.temporaryFiles.set(picture.uri, bytesOfPhoto(jpeg, id));
      return attempt({ op: 'addPhoto', payload: photo }, () => work.addPhotos(record, [photo]));
    },
    addDate: () => saveItem(input.inspectionDate({ inspectionDate: hongKongDate(now()) })),
    addLocation: () => saveItem(input.seepageLocation()),
    editItem: withOneOf(record.items, item => saveItem(item, item.id)),
    deleteItem: withOneOf(record.items, ({ id }) => save('deleteItem', { id })),
    editPhoto: withOneOf(record.photos, ({ id }) =>
      save('editPhoto', { id, caption: typed(), itemId: dice.pick(record.items)?.id }),
    ),
    deletePhoto: withOneOf(record.photos, ({ id }) => save('deletePhoto', { id })),
    addNote: () => save('addNote', input.note({ id: dice.id() })),
    saveFindings: () => save('saveFindings', { findings: typed() }),
    signOff: () => save('signOff', input.signOff({ id: dice.id(), signedAt: toInstant(now()) })),
    async wholeVisit() {
      for (const step of [editor.checkIn, editor.addPhoto, editor.addDate, editor.addLocation]) {
        await step();
        await time.sleep(dice.below(3 * SECOND));
      }
      await save('submit', {});
    },
  };
  return editor;
}
