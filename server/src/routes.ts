import { auditRoutes } from './modules/audit/routes.ts';
import { authRoutes } from './modules/auth/routes.ts';
import { blockRoutes } from './modules/blocks/routes.ts';
import { buildingRoutes } from './modules/buildings/routes.ts';
import { collectionRoutes } from './modules/collections/routes.ts';
import { dueRoutes } from './modules/dues/routes.ts';
import { financeRoutes } from './modules/finances/routes.ts';
import { flatRoutes } from './modules/flats/routes.ts';
import { healthRoutes } from './modules/health/routes.ts';
import { homeRoutes } from './modules/home/routes.ts';
import { joinCodeRoutes } from './modules/join-codes/routes.ts';
import { paymentReadRoutes } from './modules/payments/read-routes.ts';
import { paymentWriteRoutes } from './modules/payments/write-routes.ts';
import { profileRoutes } from './modules/profile/routes.ts';

export const ROUTE_PLUGINS = [
  auditRoutes,
  authRoutes,
  blockRoutes,
  buildingRoutes,
  collectionRoutes,
  dueRoutes,
  financeRoutes,
  flatRoutes,
  healthRoutes,
  homeRoutes,
  joinCodeRoutes,
  paymentReadRoutes,
  paymentWriteRoutes,
  profileRoutes,
];
