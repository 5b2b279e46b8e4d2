import type { RouteTable } from '@/navigation/types';

export const studentRecordRoutes: RouteTable = {};
