import { randomUUID } from 'node:crypto';
import { DAY, hongKongDate, toInstant } from '../../domain/dates';
import type { User } from '../../domain/schemas/user';
import { hashPassword } from '../../server/auth/passwords';
import { changeCompany } from '../../server/company/details';
import { sendDueReminders } from '../../server/notifications/sweep';
import type { Services } from '../../server/services';
import { TEST_LOGINS, TEST_PASSWORD } from '../logins';
import { DEMO_CASES } from './cases';
import { playCase } from './playCase';

export async function seedDemoFirm(services: Services): Promise<void> {
  const { db, now } = services;
  const passwordHash = await hashPassword(TEST_PASSWORD);
  const staff = TEST_LOGINS.map(login => ({
    ...login,
    id: randomUUID(),
    active: true,
    mustChangePassword: false,
    createdAt: toInstant(now() - 90 * DAY),
    passwordHash,
  }));
  await db.insertInto('users').values(staff).execute();
  await changeCompany(db, { actor: staff[0] as User }, 'editCompany', {
    nameEn: 'Lion Rock Building Care Ltd',
    nameZh: '獅山樓宇維修有限公司',
    address: 'Unit 8, 12/F, Wing Fat Centre, 21 Tai Yau Street, San Po Kong, Kowloon',
    phone: '2555 0100',
  });

  for (const [index, demo] of DEMO_CASES.entries()) {
    await playCase(services, staff, demo, index, hongKongDate(now()));
  }
  await db
    .updateTable('notifications')
    .set({ read: true })
    .where('sentAt', '<', toInstant(now() - 3 * DAY))
    .execute();
  // The running server may have sent reminders for cases that were only half played.
  await db.deleteFrom('notifications').where('dueDate', 'is not', null).execute();
  await sendDueReminders(services);
}
