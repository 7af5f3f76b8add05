export { RecordHistory, type AuditedField } from './components/RecordHistory';
