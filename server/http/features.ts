import { authRoutes } from '../auth/routes';
import { officeCaseRoutes } from '../cases/officeRoutes';
import { caseReadRoutes } from '../cases/readRoutes';
import { siteWorkRoutes } from '../cases/siteRoutes';
import { companyRoutes } from '../company/routes';
import { notificationRoutes } from '../notifications/routes';
import { officeRoutes } from '../office/routes';
import { photoRoutes } from '../photos/routes';
import { reportRoutes } from '../reports/routes';
import { spreadsheetRoutes } from '../spreadsheets/routes';
import { syncRoutes } from '../sync/routes';
import { userRoutes } from '../users/routes';
import { healthRoutes } from './health';
import type { Routes } from './routes';

export const FEATURES: Routes[] = [
  healthRoutes,
  authRoutes,
  userRoutes,
  companyRoutes,
  caseReadRoutes,
  officeCaseRoutes,
  siteWorkRoutes,
  photoRoutes,
  reportRoutes,
  notificationRoutes,
  officeRoutes,
  spreadsheetRoutes,
  syncRoutes,
];
