import { createRouter } from '../../http/router.ts';

export const driverJobRoutes = createRouter();
