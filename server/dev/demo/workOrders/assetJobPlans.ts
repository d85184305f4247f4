import type { WorkOrderStatus } from '../../../src/modules/workOrders/schemas.js';
import { DEMO_ASSETS, type DemoAsset, type EquipmentType } from '../assets/equipment.js';
import { ELECTRICAL_PLANS } from './electricalPlans.js';
import type { JobPlan, MaintenancePlan } from './maintenancePlan.js';
import { PROCESS_PLANS } from './processPlans.js';
import { ROTATING_PLANS } from './rotatingPlans.js';
import { UTILITY_PLANS } from './utilityPlans.js';

export interface AssetJobPlan {
  asset: DemoAsset;
  plan: MaintenancePlan;
  jobPlan: JobPlan;
}

/** One occurrence of a job plan. Days are offsets from today. */
export interface ScheduledWorkOrder extends AssetJobPlan {
  status: WorkOrderStatus;
  priority: number;
  assignedTo: string | null;
  reportedDay: number;
  dueDay: number;
  dueTime?: string;
  startedAt?: string;
  completedTaskCount?: number;
}

const PLANS: Record<EquipmentType, MaintenancePlan> = {
  ...ROTATING_PLANS,
  ...PROCESS_PLANS,
  ...UTILITY_PLANS,
  ...ELECTRICAL_PLANS,
};

/** Every job plan that fits each asset. */
export const ASSET_JOB_PLANS: AssetJobPlan[] = DEMO_ASSETS.flatMap((asset) => {
  const plan = PLANS[asset.equipmentType];
  return plan.jobPlans.map((jobPlan) => ({ asset, plan, jobPlan }));
});
