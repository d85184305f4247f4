import type { AttributeDefinition } from '../../../src/database/schema/assets.js';
import type { EquipmentType } from './equipment.js';

interface DemoAttribute {
  definition: AttributeDefinition;
  /** What the demo assets choose from. */
  values: string[];
}

interface DemoClassification {
  classification: string;
  description: string;
  manufacturer: string;
  modelPrefix: string;
  attributes: DemoAttribute[];
}

function defineNumber(name: string, unit: string, ...values: number[]): DemoAttribute {
  return {
    definition: { name, type: 'number', unit, domainValues: [] },
    values: values.map(String),
  };
}

function defineText(name: string, ...values: string[]): DemoAttribute {
  return { definition: { name, type: 'text', unit: null, domainValues: [] }, values };
}

function defineList(name: string, ...values: string[]): DemoAttribute {
  return { definition: { name, type: 'list', unit: null, domainValues: values }, values };
}

export const DEMO_CLASSIFICATIONS: Record<EquipmentType, DemoClassification> = {
  pump: {
    classification: 'PUMP',
    description: 'Centrifugal pump',
    manufacturer: 'Harlow Pumps',
    modelPrefix: 'HP',
    attributes: [
      defineNumber('Rated flow', 'gpm', 900, 1800, 3500),
      defineNumber('Rated head', 'ft', 45, 80, 210),
      defineList('Seal type', 'Cartridge', 'Split', 'Packing'),
    ],
  },
  motor: {
    classification: 'MOTOR',
    description: 'Electric motor',
    manufacturer: 'Corvane Electric',
    modelPrefix: 'CE',
    attributes: [
      defineNumber('Power', 'hp', 40, 75, 150),
      defineNumber('Speed', 'rpm', 1180, 1780),
      defineText('Frame', '324T', '365T', '445T'),
      defineList('Enclosure', 'Fan cooled', 'Drip proof'),
    ],
  },
  dosingPump: {
    classification: 'METERING',
    description: 'Metering pump',
    manufacturer: 'Dosatek',
    modelPrefix: 'DM',
    attributes: [
      defineNumber('Capacity', 'gal/h', 12, 24, 60),
      defineList('Head material', 'PVC', 'PVDF', 'Stainless steel'),
    ],
  },
  blower: {
    classification: 'BLOWER',
    description: 'Blower',
    manufacturer: 'Norvent',
    modelPrefix: 'RB',
    attributes: [
      defineNumber('Air flow', 'cfm', 850, 1400),
      defineNumber('Pressure', 'psi', 6.5, 8),
      defineList('Drive', 'Belt', 'Direct'),
    ],
  },
  screen: {
    classification: 'SCREEN',
    description: 'Screen',
    manufacturer: 'Ridgeway Water',
    modelPrefix: 'TS',
    attributes: [
      defineNumber('Mesh opening', 'in', 0.25, 0.375),
      defineNumber('Width', 'ft', 6, 8),
    ],
  },
  mixer: {
    classification: 'MIXER',
    description: 'Mixer',
    manufacturer: 'Ridgeway Water',
    modelPrefix: 'VM',
    attributes: [
      defineNumber('Power', 'hp', 3, 7.5, 15),
      defineList('Impeller', 'Hydrofoil', 'Pitched blade', 'Paddle'),
    ],
  },
  clarifier: {
    classification: 'CLARIFIER',
    description: 'Clarifier',
    manufacturer: 'Ridgeway Water',
    modelPrefix: 'CC',
    attributes: [
      defineNumber('Diameter', 'ft', 45, 80),
      defineNumber('Drive torque', 'ft·lb', 12000, 28000),
    ],
  },
  filter: {
    classification: 'FILTER',
    description: 'Filter',
    manufacturer: 'Ridgeway Water',
    modelPrefix: 'GF',
    attributes: [
      defineNumber('Area', 'ft²', 360, 480),
      defineList('Media', 'Sand and anthracite', 'Activated carbon'),
    ],
  },
  valve: {
    classification: 'VALVE',
    description: 'Valve',
    manufacturer: 'Teller Valve',
    modelPrefix: 'TV',
    attributes: [
      defineNumber('Size', 'in', 12, 16, 24),
      defineList('Body', 'Butterfly', 'Gate', 'Plug'),
      defineList('Actuator', 'Electric', 'Pneumatic', 'Manual'),
    ],
  },
  hoist: {
    classification: 'HOIST',
    description: 'Hoist',
    manufacturer: 'Brandt Lifting',
    modelPrefix: 'EC',
    attributes: [defineNumber('Safe load', 'tons', 1, 2, 5), defineNumber('Lift', 'ft', 15, 20)],
  },
  airHandler: {
    classification: 'AIRHANDLER',
    description: 'Air handler',
    manufacturer: 'Norvent',
    modelPrefix: 'AH',
    attributes: [
      defineNumber('Air flow', 'cfm', 4000, 8000),
      defineText('Filter size', '20 × 25 × 2', '24 × 24 × 4'),
    ],
  },
  generator: {
    classification: 'GENERATOR',
    description: 'Generator',
    manufacturer: 'Corvane Electric',
    modelPrefix: 'DG',
    attributes: [defineNumber('Output', 'kW', 750), defineNumber('Fuel tank', 'gal', 1200)],
  },
  switchgear: {
    classification: 'SWITCHGEAR',
    description: 'Switchgear',
    manufacturer: 'Corvane Electric',
    modelPrefix: 'MC',
    attributes: [defineNumber('Voltage', 'V', 480), defineNumber('Bus rating', 'A', 800, 1200)],
  },
  analyzer: {
    classification: 'ANALYZER',
    description: 'Analyzer',
    manufacturer: 'Lumen Instruments',
    modelPrefix: 'TU',
    attributes: [
      defineText('Range', '0–10 NTU', '0–100 NTU'),
      defineList('Signal', '4–20 mA', 'Modbus'),
    ],
  },
  flowMeter: {
    classification: 'FLOWMETER',
    description: 'Flow meter',
    manufacturer: 'Lumen Instruments',
    modelPrefix: 'MF',
    attributes: [
      defineNumber('Size', 'in', 24, 30),
      defineList('Principle', 'Magnetic', 'Ultrasonic', 'Venturi'),
    ],
  },
};
