import { AuditGroupScreen } from './screens/AuditGroupScreen';
import { AuditLogScreen } from './screens/AuditLogScreen';

export { RecordHistory } from './components/RecordHistory';

export const AUDIT_SCREENS = { AuditLog: AuditLogScreen, AuditGroup: AuditGroupScreen };
