import type { WorkOrder } from '../../../src/modules/workOrders/schemas.js';
import type { Craft } from '../people/seedPeople.js';

export interface JobPlan {
  description: string;
  workType: WorkOrder['workType'];
  estimatedHours: number;
  longDescription: string;
  tasks: string[];
}

/** The job plans of one type of equipment, and the safety plan that they share. */
export interface MaintenancePlan {
  craft: Craft;
  hazards: string[];
  precautions: string[];
  lockouts: string[];
  jobPlans: JobPlan[];
}
