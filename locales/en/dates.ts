export const dates = {
  months: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec',
  weekdays: 'Mon Tue Wed Thu Fri Sat Sun',
  full: '{{day}} {{month}} {{year}}',
  short: '{{day}} {{month}}',
  weekday: '{{weekday}} {{day}} {{month}}',
  withTime: '{{date}}, {{time}}',
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
};
