export const channels = {
  alerts: { name: 'Case alerts', description: 'New, returned, submitted and overdue cases' },
  reminders: { name: 'Due soon', description: 'A silent reminder on the day before a case is due' },
};
