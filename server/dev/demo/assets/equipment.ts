import { range } from 'es-toolkit';

import { getDemoLocation, offsetPosition } from './locations.js';

export type EquipmentType =
  | 'pump'
  | 'motor'
  | 'dosingPump'
  | 'blower'
  | 'screen'
  | 'mixer'
  | 'clarifier'
  | 'filter'
  | 'valve'
  | 'hoist'
  | 'airHandler'
  | 'generator'
  | 'switchgear'
  | 'analyzer'
  | 'flowMeter';

export interface DemoAsset {
  siteId: string;
  assetnum: string;
  description: string;
  location: string;
  parentAssetnum: string | null;
  lat: number;
  lon: number;
  equipmentType: EquipmentType;
}

/** `count` identical units, numbered from `firstNumber`. */
type EquipmentRow = [
  type: EquipmentType,
  prefix: string,
  firstNumber: number,
  count: number,
  name: string,
  location: string,
];

const UNIT_SPACING_METERS = 5;

const EQUIPMENT_ROWS: EquipmentRow[] = [
  ['pump', 'P', 101, 4, 'Raw water pump', 'INTAKE'],
  ['valve', 'V', 101, 4, 'Raw water discharge valve', 'INTAKE'],
  ['hoist', 'H', 101, 1, 'Intake chain hoist', 'INTAKE'],
  ['flowMeter', 'FT', 101, 1, 'Raw water flow meter', 'INTAKE'],
  ['screen', 'SC', 101, 3, 'Traveling screen', 'SCREENS'],
  ['pump', 'P', 111, 2, 'Screen wash pump', 'SCREENS'],
  ['blower', 'B', 201, 3, 'Aeration blower', 'BLOWER'],
  ['mixer', 'MX', 201, 2, 'Rapid mixer', 'FLOC'],
  ['mixer', 'MX', 211, 6, 'Flocculator', 'FLOC'],
  ['clarifier', 'CL', 201, 4, 'Clarifier', 'CLARIFY'],
  ['dosingPump', 'DP', 301, 4, 'Dosing pump', 'CHEM'],
  ['airHandler', 'AH', 301, 2, 'Chemical building air handler', 'CHEM'],
  ['dosingPump', 'DP', 311, 3, 'Alum feed pump', 'COAG'],
  ['mixer', 'MX', 311, 2, 'Polymer tank mixer', 'COAG'],
  ['filter', 'F', 401, 8, 'Gravity filter', 'FILTER'],
  ['valve', 'V', 401, 8, 'Filter effluent valve', 'GALLERY'],
  ['analyzer', 'AT', 401, 8, 'Turbidity analyzer', 'GALLERY'],
  ['pump', 'P', 401, 2, 'Backwash pump', 'BACKWASH'],
  ['blower', 'B', 401, 2, 'Air scour blower', 'BACKWASH'],
  ['valve', 'V', 501, 2, 'Clearwell inlet valve', 'CLEARWELL'],
  ['pump', 'P', 501, 5, 'High service pump', 'HIGHLIFT'],
  ['flowMeter', 'FT', 501, 2, 'Finished water flow meter', 'HIGHLIFT'],
  ['hoist', 'H', 501, 1, 'Pump station hoist', 'HIGHLIFT'],
  ['pump', 'P', 601, 3, 'Sludge pump', 'SOLIDS'],
  ['clarifier', 'CL', 601, 2, 'Washwater clarifier', 'SOLIDS'],
  ['generator', 'G', 701, 1, 'Standby generator', 'GENROOM'],
  ['switchgear', 'MCC', 701, 4, 'Motor control center', 'SWITCH'],
  ['hoist', 'H', 801, 1, 'Workshop hoist', 'SHOP'],
  ['airHandler', 'AH', 801, 2, 'Control room air handler', 'LAB'],
  ['pump', 'BP', 901, 3, 'Booster pump', 'PUMPROOM'],
  ['valve', 'V', 901, 2, 'Reservoir outlet valve', 'YARD'],
];

function buildUnits(row: EquipmentRow, rowIndex: number): DemoAsset[] {
  const [equipmentType, prefix, firstNumber, count, name, location] = row;
  const origin = getDemoLocation(location);
  return range(count).map((index) => ({
    siteId: origin.siteId,
    assetnum: `${prefix}-${firstNumber + index}`,
    description: count > 1 ? `${name} ${index + 1}` : name,
    location,
    parentAssetnum: null,
    equipmentType,
    ...offsetPosition(origin, index * UNIT_SPACING_METERS, (rowIndex % 4) * UNIT_SPACING_METERS),
  }));
}

function buildMotor(pump: DemoAsset): DemoAsset {
  return {
    ...pump,
    ...offsetPosition(pump, 0, 1),
    assetnum: `${pump.assetnum}-M`,
    description: `${pump.description} motor`,
    parentAssetnum: pump.assetnum,
    equipmentType: 'motor',
  };
}

const units = EQUIPMENT_ROWS.flatMap(buildUnits);

export const DEMO_ASSETS = [
  ...units,
  ...units.filter(({ equipmentType }) => equipmentType === 'pump').map(buildMotor),
];
