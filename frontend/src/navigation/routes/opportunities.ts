import type { RouteTable } from '@/navigation/types';

export const opportunityRoutes: RouteTable = {};
