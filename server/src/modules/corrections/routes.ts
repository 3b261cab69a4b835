import { createRouter } from '../../http/router.ts';

export const correctionRoutes = createRouter();
