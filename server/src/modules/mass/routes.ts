import { createRouter } from '../../http/router.ts';

export const massRoutes = createRouter();
