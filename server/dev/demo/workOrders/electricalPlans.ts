import type { MaintenancePlan } from './maintenancePlan.js';

export const ELECTRICAL_PLANS = {
  motor: {
    craft: 'Electrician',
    hazards: ['480 V at the terminal box'],
    precautions: ['Prove the circuit dead before touching it', 'Wear arc-rated clothing'],
    lockouts: ['Lock out the breaker and the space heater supply'],
    jobPlans: [
      {
        description: 'Test winding insulation',
        workType: 'PDM',
        estimatedHours: 1,
        longDescription: 'Test at 1,000 V. Report anything below 100 megohms.',
        tasks: [
          'Disconnect the drive',
          'Measure each phase to ground',
          'Reconnect and check rotation',
        ],
      },
      {
        description: 'Clean motor cooling fins',
        workType: 'PM',
        estimatedHours: 0.5,
        longDescription: 'Use a vacuum cleaner, not compressed air.',
        tasks: ['Clean the fan cover and fins', 'Tighten the terminals', 'Test the space heater'],
      },
      {
        description: 'Motor trips on overload',
        workType: 'CM',
        estimatedHours: 2,
        longDescription: 'Tripped twice within ten minutes of starting.',
        tasks: [
          'Turn the shaft by hand',
          'Measure current on each phase',
          'Check the overload setting',
        ],
      },
    ],
  },
  switchgear: {
    craft: 'Electrician',
    hazards: ['Arc flash', '480 V bus'],
    precautions: ['Wear category 2 arc-rated clothing', 'Work with a second qualified person'],
    lockouts: ['Lock out the feeder breaker before opening a bucket'],
    jobPlans: [
      {
        description: 'Infrared scan of connections',
        workType: 'PDM',
        estimatedHours: 1.5,
        longDescription: 'Scan through the viewing windows at normal load.',
        tasks: ['Scan each section', 'Record spots more than 18 °F above their neighbors'],
      },
      {
        description: 'Replace chattering contactor',
        workType: 'CM',
        estimatedHours: 2,
        longDescription: 'The contactor hums and its tips are burned.',
        tasks: ['Withdraw the bucket', 'Replace the contactor', 'Test in hand and in auto'],
      },
    ],
  },
  analyzer: {
    craft: 'Instruments',
    hazards: ['Formazin standard irritates the skin'],
    precautions: ['Wear nitrile gloves', 'Put the output on hold so that no alarm is raised'],
    lockouts: [],
    jobPlans: [
      {
        description: 'Calibrate turbidity analyzer',
        workType: 'PM',
        estimatedHours: 1.5,
        longDescription:
          'The calibration is a compliance record. Note the lot number of the standard.',
        tasks: ['Clean the vial', 'Calibrate at 20 NTU', 'Verify at 1 NTU', 'Release the output'],
      },
      {
        description: 'Flush sample line',
        workType: 'PM',
        estimatedHours: 0.5,
        longDescription: 'Set the sample flow to 500 mL/min.',
        tasks: ['Flush the line and bubble trap', 'Set the flow', 'Compare with a grab sample'],
      },
      {
        description: 'Analyzer reading drifts',
        workType: 'CM',
        estimatedHours: 1.5,
        longDescription: 'Reads 0.08 NTU above the laboratory sample.',
        tasks: ['Check for bubbles and condensation', 'Replace the desiccant', 'Recalibrate'],
      },
    ],
  },
  flowMeter: {
    craft: 'Instruments',
    hazards: ['Chemical dosing follows this signal'],
    precautions: ['Ask the control room to dose manually'],
    lockouts: [],
    jobPlans: [
      {
        description: 'Verify flow meter',
        workType: 'PM',
        estimatedHours: 2,
        longDescription: 'Attach the verification report to this work order.',
        tasks: [
          'Run the self-verification',
          'Check the 4–20 mA loop',
          'Inspect the grounding rings',
        ],
      },
    ],
  },
} satisfies Record<string, MaintenancePlan>;
