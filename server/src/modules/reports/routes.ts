import { createRouter } from '../../http/router.ts';

export const reportRoutes = createRouter();
