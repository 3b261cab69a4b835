export const jobPlanOperations = {};
