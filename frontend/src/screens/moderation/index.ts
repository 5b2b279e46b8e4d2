// One chunk for the screens and for the actions of `useModerationMenu`, which keeps the code that
// they share out of the start-up bundle.
export { ReportSheet } from '@/components/moderation/ReportSheet';
export { blockMember, hideContent } from '@/store/moderation';

export { BlockedMembersScreen } from './BlockedMembersScreen';
export { ReportsScreen } from './ReportsScreen';
