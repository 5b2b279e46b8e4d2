import type { RouteTable } from '@/navigation/types';

export const credentialRoutes: RouteTable = {};
