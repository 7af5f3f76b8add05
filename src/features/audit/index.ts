import { AuditLogScreen } from './screens/AuditLogScreen';

export { RecordHistory, type AuditedField } from './components/RecordHistory';

export const AUDIT_SCREENS = { AuditLog: AuditLogScreen };
