import type { RouteTable } from '@/navigation/types';

export const moderationRoutes: RouteTable = {};
