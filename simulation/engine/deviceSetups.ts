import type { DatasetName } from '../../src/api/types';

export interface DeviceSetup {
  /** Devices with the same role have the same user. The clerk is also an asset auditor. */
  role: 'supervisor' | 'technician' | 'clerk';
  datasets: DatasetName[];
}

/** Downloads every record of a new site, except the other users' draft requisitions. */
export const WHOLE_SITE_SETUP: DeviceSetup = {
  role: 'supervisor',
  datasets: ['assignments', 'storerooms', 'assets', 'routes', 'purchasing'],
};

/**
 * A device changes only what it displays, so a group with few data sets concentrates its changes
 * on few records.
 */
const DEVICE_GROUPS: DeviceSetup[][] = [
  [
    WHOLE_SITE_SETUP,
    { role: 'technician', datasets: ['workorders', 'purchasing'] },
    { role: 'clerk', datasets: ['storerooms', 'assets'] },
  ],
  [
    { role: 'supervisor', datasets: ['assignments'] },
    { role: 'technician', datasets: ['workorders'] },
    { role: 'technician', datasets: ['workorders'] },
  ],
  [
    { role: 'supervisor', datasets: ['assignments', 'storerooms'] },
    { role: 'clerk', datasets: ['storerooms'] },
    { role: 'clerk', datasets: ['storerooms'] },
  ],
  [
    { role: 'supervisor', datasets: ['assets'] },
    { role: 'clerk', datasets: ['assets'] },
    { role: 'clerk', datasets: ['assets'] },
  ],
  [
    { role: 'supervisor', datasets: ['routes'] },
    { role: 'technician', datasets: ['routes'] },
    { role: 'technician', datasets: ['routes'] },
  ],
  [
    { role: 'supervisor', datasets: ['purchasing'] },
    { role: 'supervisor', datasets: ['purchasing'] },
    { role: 'clerk', datasets: ['purchasing'] },
  ],
];

/** Consecutive seeds take the groups in turn, so that a few runs cover every transaction kind. */
export function getDeviceSetups(seed: number): DeviceSetup[] {
  return DEVICE_GROUPS[seed % DEVICE_GROUPS.length] as DeviceSetup[];
}
