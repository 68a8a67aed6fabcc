import type { LinkingOptions } from '@react-navigation/native';
import type { Build } from '../device';
import type { StackRoutes } from './routes';

/** `tidemark://cases/<id>` on a phone, and the address bar in a browser. */
export const linksFor = ({ audience }: Build): LinkingOptions<StackRoutes> => ({
  prefixes: ['tidemark://'],
  config: {
    path: audience === 'office' ? 'office' : undefined,
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Cases: '',
          Overview: 'overview',
          Staff: 'staff',
          Notifications: 'notifications',
          Profile: 'profile',
        },
      },
      NewCase: 'cases/new',
      Import: 'cases/import',
      Case: 'cases/:caseId',
      EditCase: 'cases/:caseId/edit',
      Findings: 'cases/:caseId/findings',
      Photo: 'cases/:caseId/photos/:photoId',
      NewStaff: 'staff/new',
      EditStaff: 'staff/:userId',
      Company: 'company',
      Password: 'password',
      Privacy: 'privacy',
    },
  },
});
