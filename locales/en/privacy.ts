export const privacy = {
  title: 'Privacy',
  lead: 'Tidemark links four kinds of data to your account.',
  location: {
    title: 'Location',
    body: 'Your position when you check in, if you leave “Record location” on. Never at any other time, and never in a client’s report.',
  },
  contact: {
    title: 'Contact details',
    body: 'Your name, e-mail and phone number, as your administrator entered them.',
  },
  content: {
    title: 'User content',
    body: 'The photos, readings, notes and signatures that you add to cases.',
  },
  identifiers: {
    title: 'Identifiers',
    body: 'Your account’s id, and a notification token while you are signed in.',
  },
  closing:
    'It all goes to your company’s own server and nowhere else. There is no advertising or tracking. Ask your administrator to see or correct your data.',
};
