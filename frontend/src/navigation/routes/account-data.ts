import type { RouteTable } from '@/navigation/types';

export const accountDataRoutes: RouteTable = {};
