import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { addDays, hongKongMoment, MINUTE, toInstant } from '../../domain/dates';
import { newCaseSchema } from '../../domain/schemas/caseInput';
import { siteChangeSchema, type OfficeChange } from '../../domain/schemas/change';
import type { Mark } from '../../domain/schemas/photo';
import type { User } from '../../domain/schemas/user';
import { workOnCases } from '../../server/cases/caseWork';
import { changeCase } from '../../server/cases/changeCase';
import { createCase } from '../../server/cases/createCases';
import { addPhoto } from '../../server/photos/addPhoto';
import type { Services } from '../../server/services';
import { SCENES, sceneSvg, type SceneName } from '../scenes';
import type { DemoCase } from './cases';
import { JOBS } from './jobs';

const pictures = new Map<string, Promise<Buffer>>();

function pictureOf(scene: SceneName, seed: number) {
  const svg = sceneSvg(scene, seed);
  const picture = pictures.get(svg) ?? sharp(Buffer.from(svg)).jpeg({ quality: 85 }).toBuffer();
  pictures.set(svg, picture);
  return picture;
}

function marksOn(scene: SceneName, value: number): Mark[] {
  const { x, y } = SCENES[scene].stain;
  // Towards the middle, which is what a square thumbnail shows.
  const [across, side] = [Math.sign(0.5 - x), Math.sign(0.5 - y)];
  return [
    { type: 'circle', cx: x, cy: y, r: 0.17, color: 'red' },
    {
      type: 'arrow',
      x1: x + across * 0.26,
      y1: y + side * 0.34,
      x2: x + across * 0.08,
      y2: y + side * 0.1,
      color: 'yellow',
    },
    { type: 'text', x: x + across * 0.27, y: y + side * 0.41, value: `${value}%`, color: 'yellow' },
  ];
}

const SIGNATURE = Array.from({ length: 90 }, (_, step) => [
  0.14 + step / 130 + 0.05 * Math.cos(step / 2.6),
  0.52 + (0.3 - step / 420) * Math.sin(step / 2.6) * Math.cos(step / 23),
]);

/** Takes one case through its days by the server's own rules, on a clock of its own. */
export async function playCase(
  real: Services,
  staff: User[],
  demo: DemoCase,
  index: number,
  today: string,
) {
  const job = JOBS[demo.job];
  const admin = { actor: staff[0] as User };
  const technician = { actor: staff[demo.technician ?? 0] as User };
  const id = randomUUID();
  const momentOf = (day: number, time: string) => hongKongMoment(addDays(today, day), time);
  let clock = momentOf(demo.opened, '09:10') + index * MINUTE;
  const services = { ...real, now: () => clock };
  const stamp = () => toInstant((clock += 3 * MINUTE));
  const inOffice = (change: OfficeChange) => changeCase(services, admin, id, change);
  const onSite = (op: string, fields: object = {}) => {
    const payload = { id: randomUUID(), updatedAt: stamp(), ...fields };
    return changeCase(services, technician, id, siteChangeSchema.parse({ op, payload }));
  };

  async function visit(day: number, number: number) {
    clock = momentOf(day, '10:05') + ((index * 37 + number * 50) % 240) * MINUTE;
    const position = {
      lat: 22.29 + index * 0.0031,
      lng: 114.15 + index * 0.0017,
      accuracyM: 9 + index,
    };
    await onSite('checkIn', { arrivedAt: stamp(), locationStatus: 'recorded', ...position });
    await onSite('saveItem', { kind: 'inspection_date', inspectionDate: addDays(today, day) });
    if (number === 0)
      await onSite('saveItem', { kind: 'seepage_location', seepageLocation: job.place });
    for (const [point, readingLabel] of job.points.entries()) {
      const itemId = randomUUID();
      const readingValue = Math.round((58 + (index % 9) - number * 9) / (point + 1));
      const reading = { kind: 'reading', readingType: 'moisture', readingUnit: '%', readingValue };
      await onSite('saveItem', { ...reading, id: itemId, readingLabel });
      const scene = job.scenes[point] as SceneName;
      const [takenAt, annotations] = [stamp(), marksOn(scene, readingValue)];
      const meta = {
        id: randomUUID(),
        itemId,
        takenAt,
        annotations,
        caption: job.place,
        updatedAt: takenAt,
      };
      await addPhoto(
        services,
        technician,
        id,
        { ...meta, source: 'camera' },
        await pictureOf(scene, number),
      );
    }
  }

  const hasFlatAbove = demo.job === 'bathroom';
  const fields = newCaseSchema.parse({
    ...demo,
    id,
    description: job.complaint,
    contactPhone: `5550 ${1200 + index * 37}`,
    reference: `WS-${3100 + index}`,
    dueDate: addDays(today, demo.due),
    assigneeId: demo.technician ? technician.actor.id : null,
    requiredItems: demo.stage === 'in_progress' ? (demo.visits?.length ?? 0) * 3 + 3 : 3,
    nextVisitAt:
      demo.nextVisit === undefined ? null : toInstant(momentOf(demo.nextVisit, `1${index % 7}:30`)),
    ...(hasFlatAbove && {
      secondContactName: 'Mr Siu (flat above)',
      secondContactPhone: `5550 ${4100 + index}`,
      accessNote: 'Sign in at the management office and ask for the ladder.',
    }),
  });
  await workOnCases(services, admin, work => createCase(work, fields));

  for (const [number, day] of (demo.visits ?? []).entries()) await visit(day, number);
  if (demo.noAccess || demo.stage === 'cancelled') clock = momentOf(demo.opened + 4, '15:20');
  if (demo.noAccess)
    await onSite('addNote', { kind: 'no_access', text: '按門鐘無人應，已留字條。' });
  if (demo.stage === 'cancelled')
    await inOffice({ op: 'cancel', payload: { reason: '業主已自行安排維修。' } });
  if (!['submitted', 'returned', 'closed'].includes(demo.stage)) return;

  await onSite('saveFindings', job);
  await onSite('signOff', { name: demo.contactName, strokes: [SIGNATURE], signedAt: stamp() });
  const rev = (await onSite('submit')).case?.rev ?? 0;
  clock += 150 * MINUTE;
  if (demo.stage === 'closed') await inOffice({ op: 'close', payload: { rev } });
  if (demo.stage === 'returned') {
    const comment = 'Please add a reading from a dry wall, for comparison.';
    await inOffice({ op: 'return', payload: { comment } });
  }
}
