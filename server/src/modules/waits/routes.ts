import { createRouter } from '../../http/router.ts';

export const waitRoutes = createRouter();
