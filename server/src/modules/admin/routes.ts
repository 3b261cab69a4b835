import { createRouter } from '../../http/router.ts';

export const adminRoutes = createRouter();
