// The office's screens are one chunk of the web build, so that what they share stays out of start-up.
export { AdminScreen } from '../more/AdminScreen';
export { RecordImportScreen } from '../student-records/RecordImportScreen';
export { StudentRecordsScreen } from '../student-records/StudentRecordsScreen';
export { ApprovalsScreen } from './ApprovalsScreen';
export { AuditLogScreen } from './AuditLogScreen';
export { ManagedMembersScreen } from './ManagedMembersScreen';
