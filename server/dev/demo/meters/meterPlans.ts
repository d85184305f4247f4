import type { meters } from '../../../src/database/schema/meters.js';
import type { EquipmentType } from '../assets/equipment.js';

type Definition = Omit<typeof meters.$inferInsert, 'siteId' | 'assetnum'>;

export interface MeterPlan {
  definition: Definition;
  /** The usual value of a gauge, or the daily increase of a continuous meter. */
  typicalValue: number;
  decimalCount: number;
}

function defineCounter(
  meterName: string,
  description: string,
  unit: string,
  dailyIncrease: number,
  rolloverValue?: number,
): MeterPlan {
  return {
    definition: { meterName, description, type: 'continuous', unit, rolloverValue },
    typicalValue: dailyIncrease,
    decimalCount: dailyIncrease < 1 ? 1 : 0,
  };
}

function defineGauge(
  meterName: string,
  description: string,
  unit: string,
  [min, typicalValue, max]: [min: number | null, typical: number, max: number | null],
): MeterPlan {
  return {
    definition: { meterName, description, type: 'gauge', unit, min, max },
    typicalValue,
    decimalCount: String(typicalValue).split('.')[1]?.length ?? 0,
  };
}

const RUN_HOURS = defineCounter('RUNHOURS', 'Run hours', 'h', 12);
const VIBRATION = defineGauge('VIBRATION', 'Vibration', 'mm/s', [null, 2.6, 4.5]);
const BEARING_TEMPERATURE = defineGauge('BEARINGTEMP', 'Bearing temperature', '°F', [90, 148, 180]);
const OIL_CONDITION: MeterPlan = {
  definition: {
    meterName: 'OILCONDITION',
    description: 'Oil condition',
    type: 'characteristic',
    domainValues: ['Clear', 'Dark', 'Milky'],
  },
  typicalValue: 0,
  decimalCount: 0,
};

export const METER_PLANS: Partial<Record<EquipmentType, MeterPlan[]>> = {
  pump: [
    RUN_HOURS,
    defineGauge('PRESSURE', 'Discharge pressure', 'psi', [40, 61, 80]),
    OIL_CONDITION,
  ],
  motor: [VIBRATION, defineGauge('CURRENT', 'Motor current', 'A', [60, 88, 110])],
  dosingPump: [defineGauge('DOSERATE', 'Dose rate', 'gal/h', [4, 7.5, 12])],
  blower: [RUN_HOURS, BEARING_TEMPERATURE, OIL_CONDITION],
  screen: [defineGauge('HEADLOSS', 'Head loss', 'in', [null, 3.2, 6])],
  clarifier: [defineGauge('TORQUE', 'Drive torque', '%', [10, 32, 60])],
  filter: [defineGauge('HEADLOSS', 'Head loss', 'ft', [0.5, 4.2, 8])],
  generator: [
    defineCounter('RUNHOURS', 'Run hours', 'h', 0.2),
    defineGauge('FUEL', 'Fuel level', '%', [60, 84, null]),
    OIL_CONDITION,
  ],
  analyzer: [defineGauge('TURBIDITY', 'Turbidity', 'NTU', [0, 0.085, 0.3])],
  flowMeter: [defineCounter('TOTALIZER', 'Flow total', 'kgal', 9500, 999_999)],
};
