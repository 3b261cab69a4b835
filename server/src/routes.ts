import { createRouter } from './http/router.ts';
import { adminRoutes } from './modules/admin/routes.ts';
import { alertRoutes } from './modules/alerts/routes.ts';
import { authRoutes } from './modules/auth/routes.ts';
import { checklistResultRoutes } from './modules/checklistResults/routes.ts';
import { correctionRoutes } from './modules/corrections/routes.ts';
import { documentRoutes } from './modules/documents/routes.ts';
import { driverJobRoutes } from './modules/driverJobs/routes.ts';
import { fatigueRoutes } from './modules/fatigue/routes.ts';
import { healthRoutes } from './modules/health/routes.ts';
import { jobRoutes } from './modules/jobs/routes.ts';
import { jobSearchRoutes } from './modules/jobSearch/routes.ts';
import { jobStepRoutes } from './modules/jobSteps/routes.ts';
import { massRoutes } from './modules/mass/routes.ts';
import { mediaRoutes } from './modules/media/routes.ts';
import { messageRoutes } from './modules/messages/routes.ts';
import { positionRoutes } from './modules/positions/routes.ts';
import { reportRoutes } from './modules/reports/routes.ts';
import { runRoutes } from './modules/runs/routes.ts';
import { shiftRoutes } from './modules/shifts/routes.ts';
import { syncRoutes } from './modules/sync/routes.ts';
import { timelineRoutes } from './modules/timeline/routes.ts';
import { userRoutes } from './modules/users/routes.ts';
import { waitRoutes } from './modules/waits/routes.ts';

/** Every HTTP route. The OpenAPI document is generated from this router. */
export const apiRoutes = createRouter();

apiRoutes.openAPIRegistry.registerComponent('securitySchemes', 'accessToken', {
  type: 'http',
  scheme: 'bearer',
});

for (const routes of [
  adminRoutes,
  alertRoutes,
  authRoutes,
  checklistResultRoutes,
  correctionRoutes,
  documentRoutes,
  driverJobRoutes,
  fatigueRoutes,
  healthRoutes,
  jobRoutes,
  jobSearchRoutes,
  jobStepRoutes,
  massRoutes,
  mediaRoutes,
  messageRoutes,
  positionRoutes,
  reportRoutes,
  runRoutes,
  shiftRoutes,
  syncRoutes,
  timelineRoutes,
  userRoutes,
  waitRoutes,
]) {
  apiRoutes.route('/', routes);
}
