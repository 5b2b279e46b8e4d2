import type { RouteTable } from '@/navigation/types';

export const albumRoutes: RouteTable = {};
