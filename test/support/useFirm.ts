import { afterAll, beforeAll, beforeEach } from 'vitest';
import { clientFor } from './client';
import { addPerson } from './firm';
import { startTestServer } from './server';

/** One server for the file, and for each test a new administrator and two technicians. */
export function useFirm(environment?) {
  const firm = {};
  beforeAll(async () => {
    firm.server = await startTestServer(environment);
    firm.nobody = clientFor(firm.server.url);
    firm.hire = (role, fields?) => addPerson(firm.server, role, fields);
  });
  beforeEach(async () => {
    firm.server.setTime();
    [firm.admin, firm.tech, firm.other] = await Promise.all(
      ['admin', 'technician', 'technician'].map(role => firm.hire(role)),
    );
  });
  afterAll(() => firm.server.stop());
  return firm;
}
