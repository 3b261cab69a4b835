import { createRouter } from '../../http/router.ts';

export const positionRoutes = createRouter();
