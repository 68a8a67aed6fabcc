import type { TFunction } from 'i18next';
import pLimit from 'p-limit';
import { isPending, reminderTimes } from '../../domain/due';
import { by } from '../../domain/order';
import type { CaseAlert } from '../../domain/schemas/alert';
import { getAlerts } from '../api/alerts/requests';
import { putPushToken } from '../api/auth/requests';
import type { PushMessage, ScheduledMessage } from '../device/push';
import { linkUpdated } from '../redux/link/slice';
import type { SyncContext } from './context';
import type { WorkingCasesSelector } from './replay';

const MOST_SHOWN_SINGLY = 3;
const SHOWN_ALERTS_REMEMBERED = 300;
// iOS keeps 64 pending notifications and Android 50.
const MOST_SCHEDULED = 40;

type Subject = Pick<CaseAlert, 'id' | 'kind' | 'caseId' | 'caseNo' | 'dueDate'>;

/** A reminder has the same id whether the phone or the server raised it, so it shows once. */
const messageFor = (t: TFunction, { id, kind, caseId, caseNo, dueDate }: Subject): PushMessage => ({
  id: dueDate ? `${kind}:${caseId}:${dueDate}` : id,
  // No address or name: anyone can read a lock screen.
  title: t(`alerts.kinds.${kind}`),
  body: caseNo,
  caseId,
  silent: kind === 'due_soon',
});

/** Turns the server's alerts into local notifications, and schedules reminders ahead of time. */
export function createAlertRelay(context: SyncContext, select: WorkingCasesSelector, t: TFunction) {
  const { device, store, http, actor, now } = context;
  const link = () => store.getState().link;
  const inTurn = pLimit(1);
  let lastPlan: string | undefined;
  let permission: Promise<string | null> | undefined;
  let isRegistered = false;

  function alreadyShown() {
    const fired = Object.entries(link().scheduledAlerts).filter(([, at]) => at <= now());
    return new Set([...link().shownAlerts, ...fired.map(([id]) => id)]);
  }

  const remember = (ids: Iterable<string>) => [...ids].slice(-SHOWN_ALERTS_REMEMBERED);

  async function show(alerts: CaseAlert[], unread: number) {
    const shown = alreadyShown();
    const fresh = alerts
      .filter(alert => !alert.read)
      .map(alert => messageFor(t, alert))
      .filter(message => !shown.has(message.id))
      .reverse();
    if (fresh.length === 0) return;
    const summary = {
      id: 'summary',
      title: t('alerts.summary', { total: unread }),
      body: t('alerts.summaryHint'),
      caseId: null,
      silent: fresh.every(message => message.silent),
    };
    for (const message of fresh.length > MOST_SHOWN_SINGLY ? [summary] : fresh) {
      await device.push.show(message);
    }
    store.dispatch(
      linkUpdated({ shownAlerts: remember([...shown, ...fresh.map(each => each.id)]) }),
    );
    await store.flush();
  }

  function upcomingReminders(shown: Set<string>): ScheduledMessage[] {
    return [...select(store.getState()).values()]
      .filter(({ record }) => record.assigneeId === actor.id && isPending(record))
      .flatMap(({ record }) => {
        const times = reminderTimes(record.dueDate);
        return (['due_soon', 'overdue'] as const).map(kind => ({ record, kind, at: times[kind] }));
      })
      .filter(({ at }) => at > now())
      .sort(
        by(
          ({ at }) => at,
          ({ record }) => record.caseNo,
        ),
      )
      .slice(0, MOST_SCHEDULED)
      .map(({ record, kind, at }) => ({
        ...messageFor(t, { ...record, kind, caseId: record.id }),
        at,
      }))
      .filter(message => !shown.has(message.id));
  }

  async function schedule() {
    const shown = alreadyShown();
    const reminders = upcomingReminders(shown);
    const onDevice = reminders.map(each => ({ ...each, at: each.at - link().clockOffset }));
    const plan = JSON.stringify(onDevice);
    if (plan === lastPlan) return;
    await device.push.schedule(onDevice);
    lastPlan = plan;
    const scheduledAlerts = Object.fromEntries(reminders.map(({ id, at }) => [id, at]));
    store.dispatch(linkUpdated({ shownAlerts: remember(shown), scheduledAlerts }));
    await store.flush();
  }

  // The in-app list is the record, so a notification that the system refuses stops nothing.
  const quietly = (work: () => Promise<void>) => inTurn(work).catch(() => undefined);

  return {
    scheduleReminders: () => quietly(schedule),

    async relay(): Promise<void> {
      const { notifications, unread } = await getAlerts(http);
      await quietly(() => show(notifications, unread));
    },

    async register(): Promise<void> {
      if (isRegistered) return;
      isRegistered = true;
      permission ??= device.push.register().catch(() => null);
      await putPushToken(http, await permission).catch(() => (isRegistered = false));
    },
  };
}

export type AlertRelay = ReturnType<typeof createAlertRelay>;
