import { announcementReadRoutes } from './modules/announcements/read-routes.ts';
import { announcementWriteRoutes } from './modules/announcements/write-routes.ts';
import { auditRoutes } from './modules/audit/routes.ts';
import { authRoutes } from './modules/auth/routes.ts';
import { blockRoutes } from './modules/blocks/routes.ts';
import { buildingRoutes } from './modules/buildings/routes.ts';
import { caretakerRoutes } from './modules/caretaker/routes.ts';
import { claimReadRoutes } from './modules/claims/read-routes.ts';
import { claimWriteRoutes } from './modules/claims/write-routes.ts';
import { collectionRoutes } from './modules/collections/routes.ts';
import { contactRoutes } from './modules/contacts/routes.ts';
import { contractRoutes } from './modules/contracts/routes.ts';
import { dueRoutes } from './modules/dues/routes.ts';
import { expenseReadRoutes } from './modules/expenses/read-routes.ts';
import { expenseWriteRoutes } from './modules/expenses/write-routes.ts';
import { exportRoutes } from './modules/exports/routes.ts';
import { fileRoutes } from './modules/files/routes.ts';
import { financeRoutes } from './modules/finances/routes.ts';
import { flatRoutes } from './modules/flats/routes.ts';
import { handoverRoutes } from './modules/handovers/routes.ts';
import { healthRoutes } from './modules/health/routes.ts';
import { homeRoutes } from './modules/home/routes.ts';
import { flatListRoutes } from './modules/imports/flat-list-routes.ts';
import { bankStatementRoutes } from './modules/imports/statement-routes.ts';
import { incomeRoutes } from './modules/income/routes.ts';
import { jobTickRoutes } from './modules/job-ticks/routes.ts';
import { joinCodeRoutes } from './modules/join-codes/routes.ts';
import { levyRoutes } from './modules/levies/routes.ts';
import { adminRoleRoutes } from './modules/members/admin-routes.ts';
import { memberReadRoutes } from './modules/members/read-routes.ts';
import { memberRemovalRoutes } from './modules/members/removal-routes.ts';
import { deviceRoutes } from './modules/notifications/device-routes.ts';
import { inboxRoutes } from './modules/notifications/inbox-routes.ts';
import { openingBalanceRoutes } from './modules/opening-balances/routes.ts';
import { overdueRoutes } from './modules/overdue/routes.ts';
import { paymentReadRoutes } from './modules/payments/read-routes.ts';
import { paymentWriteRoutes } from './modules/payments/write-routes.ts';
import { profileRoutes } from './modules/profile/routes.ts';
import { rateRoutes } from './modules/rates/routes.ts';
import { readingRoutes } from './modules/readings/routes.ts';
import { receiptRoutes } from './modules/receipts/routes.ts';
import { reminderRoutes } from './modules/reminders/routes.ts';
import { reportRoutes } from './modules/reports/routes.ts';
import { requestRoutes } from './modules/requests/routes.ts';
import { settingsRoutes } from './modules/settings/routes.ts';
import { splitReadRoutes } from './modules/splits/read-routes.ts';
import { splitWriteRoutes } from './modules/splits/write-routes.ts';
import { flatStatementRoutes } from './modules/statements/routes.ts';
import { vendorRoutes } from './modules/vendors/routes.ts';
import { visitorRoutes } from './modules/visitors/routes.ts';
import { waterReadRoutes } from './modules/water/read-routes.ts';
import { waterWriteRoutes } from './modules/water/write-routes.ts';

export const ROUTE_PLUGINS = [
  adminRoleRoutes,
  announcementReadRoutes,
  announcementWriteRoutes,
  auditRoutes,
  authRoutes,
  bankStatementRoutes,
  blockRoutes,
  buildingRoutes,
  caretakerRoutes,
  claimReadRoutes,
  claimWriteRoutes,
  collectionRoutes,
  contactRoutes,
  contractRoutes,
  deviceRoutes,
  dueRoutes,
  expenseReadRoutes,
  expenseWriteRoutes,
  exportRoutes,
  fileRoutes,
  financeRoutes,
  flatListRoutes,
  flatRoutes,
  flatStatementRoutes,
  handoverRoutes,
  healthRoutes,
  homeRoutes,
  inboxRoutes,
  incomeRoutes,
  jobTickRoutes,
  joinCodeRoutes,
  levyRoutes,
  memberReadRoutes,
  memberRemovalRoutes,
  openingBalanceRoutes,
  overdueRoutes,
  paymentReadRoutes,
  paymentWriteRoutes,
  profileRoutes,
  rateRoutes,
  readingRoutes,
  receiptRoutes,
  reminderRoutes,
  reportRoutes,
  requestRoutes,
  settingsRoutes,
  splitReadRoutes,
  splitWriteRoutes,
  vendorRoutes,
  visitorRoutes,
  waterReadRoutes,
  waterWriteRoutes,
];
