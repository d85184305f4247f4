import type { PurchaseOrder, Requisition } from '../../../src/modules/purchasing/schemas.js';

export interface DemoDocument {
  description: string;
  /** The day of its creation, relative to today. A decision follows one day later. */
  day: number;
  quantities: Record<string, number>;
  rejectionReason?: string;
}

export interface DemoRequisition extends DemoDocument {
  status: Requisition['status'];
  requestedBy: string;
  wonum?: string;
}

export interface DemoPurchaseOrder extends DemoDocument {
  status: PurchaseOrder['status'];
  vendor: string;
}

/** Numbered from PR-1001. */
export const DEMO_REQUISITIONS: DemoRequisition[] = [
  {
    description: 'Lubricants for the quarter',
    day: -34,
    status: 'APPR',
    requestedBy: 'chris',
    quantities: { 'GRS-EP1': 48, 'OIL-150': 60, 'HYD-46': 40 },
  },
  {
    description: 'Spare pressure transmitters',
    day: -19,
    status: 'CAN',
    requestedBy: 'priya',
    quantities: { 'PTX-100': 4 },
    rejectionReason: 'Two are on their way back from calibration. Use those first.',
  },
  {
    description: 'Analyzer calibration standards',
    day: -12,
    status: 'APPR',
    requestedBy: 'priya',
    quantities: { 'BUF-4': 6, 'BUF-7': 6, 'NTU-10': 2 },
  },
  {
    description: 'Extra shim packs for the workshop',
    day: -9,
    status: 'CAN',
    requestedBy: 'dana',
    quantities: { 'SHM-75': 10 },
    rejectionReason: 'Ten is more than we use in a year. Ask for three.',
  },
  {
    description: 'Rebuild parts for dosing pump 3',
    day: -5,
    status: 'APPR',
    requestedBy: 'dana',
    wonum: 'WO-1051',
    quantities: { 'DIA-90': 2, 'VLC-DN15': 2, 'ORG-214': 12 },
  },
  {
    description: 'Gearbox seals and oil',
    day: -3,
    status: 'WAPPR',
    requestedBy: 'dana',
    wonum: 'WO-1053',
    quantities: { 'LIP-30': 2, 'OIL-150': 20 },
  },
  {
    description: 'Starter parts for the blower panel',
    day: -2,
    status: 'WAPPR',
    requestedBy: 'lee',
    quantities: { 'CON-12': 3, 'OVL-10': 3, 'REL-24': 6 },
  },
  {
    description: 'Restock belts and air filters',
    day: -1,
    status: 'WAPPR',
    requestedBy: 'chris',
    quantities: { 'BLT-A38': 12, 'BLT-A42': 12, 'FLT-16X25': 24 },
  },
  {
    description: 'Stainless fasteners',
    day: -1,
    status: 'draft',
    requestedBy: 'chris',
    quantities: { 'HEX-M10X40': 200, 'NUT-M10': 200, 'WSH-M10': 400 },
  },
  {
    description: 'Gauges for the intake pumps',
    day: -1,
    status: 'draft',
    requestedBy: 'dana',
    quantities: { 'GAU-60': 3 },
  },
];

const BEARING_VENDOR = 'Lakeland Bearing & Drive';
const PUMP_VENDOR = 'Harlan Pump Services';
const INSTRUMENT_VENDOR = 'Clearwell Instruments';

/** Numbered from PO-2001. */
export const DEMO_PURCHASE_ORDERS: DemoPurchaseOrder[] = [
  {
    description: 'Bearings for the pump overhauls',
    day: -58,
    status: 'CLOSE',
    vendor: BEARING_VENDOR,
    quantities: { 'BRG-6205': 20, 'BRG-6206': 12, 'PLB-30': 4 },
  },
  {
    description: 'Lubricants for the quarter',
    day: -32,
    status: 'CLOSE',
    vendor: 'Prairie Lubricants',
    quantities: { 'GRS-EP1': 48, 'OIL-150': 60, 'HYD-46': 40 },
  },
  {
    description: 'Float switches for the wet wells',
    day: -17,
    status: 'CAN',
    vendor: INSTRUMENT_VENDOR,
    quantities: { 'FSW-10': 16 },
    rejectionReason: 'The quote has expired. Get a new one with freight included.',
  },
  {
    description: 'Analyzer calibration standards',
    day: -10,
    status: 'APPR',
    vendor: INSTRUMENT_VENDOR,
    quantities: { 'BUF-4': 6, 'BUF-7': 6, 'NTU-10': 2 },
  },
  {
    description: 'Dosing pump rebuild parts',
    day: -4,
    status: 'APPR',
    vendor: PUMP_VENDOR,
    quantities: { 'DIA-90': 2, 'VLC-DN15': 2, 'ORG-214': 12 },
  },
  {
    description: 'Seals for the annual shutdown',
    day: -3,
    status: 'WAPPR',
    vendor: PUMP_VENDOR,
    quantities: { 'SEAL-25': 12, 'SEAL-32': 18, 'SLV-32': 18, 'SLV-38': 12 },
  },
  {
    description: 'Motor control spares',
    day: -2,
    status: 'WAPPR',
    vendor: 'Northgate Electrical Supply',
    quantities: { 'CON-9': 6, 'OVL-4': 6, 'FUS-5': 40, 'BRK-10': 10 },
  },
  {
    description: 'Drive belts and couplings',
    day: -1,
    status: 'WAPPR',
    vendor: BEARING_VENDOR,
    quantities: { 'BLT-A42': 24, 'CPL-L100': 10, 'CHN-50': 30 },
  },
];
