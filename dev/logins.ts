export const TEST_PASSWORD = 'high-tide-demo';

/** The invented staff of the demo firm. */
export const TEST_LOGINS = [
  { name: 'Grace Lam', email: 'admin@lionrock.test', role: 'admin', phone: '2555 0101' },
  { name: 'Ka Ming Wong', email: 'ming@lionrock.test', role: 'technician', phone: '5550 0102' },
  { name: '陳志強', email: 'keung@lionrock.test', role: 'technician', phone: '5550 0103' },
  { name: 'Priya Gurung', email: 'priya@lionrock.test', role: 'technician', phone: '5550 0104' },
] as const;
