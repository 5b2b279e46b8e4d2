import type { RouteTable } from '@/navigation/types';

export const connectionRoutes: RouteTable = {};
