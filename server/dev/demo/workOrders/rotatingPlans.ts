import type { MaintenancePlan } from './maintenancePlan.js';

export const ROTATING_PLANS = {
  pump: {
    craft: 'Mechanic',
    hazards: ['Rotating shaft and coupling', 'Pressurized casing'],
    precautions: [
      'Close the suction and discharge valves',
      'Drain and vent the casing before opening it',
      'Wear safety glasses and cut-resistant gloves',
    ],
    lockouts: ['Lock out the motor breaker and try the start button'],
    jobPlans: [
      {
        description: 'Grease pump bearings',
        workType: 'PM',
        estimatedHours: 1,
        longDescription: 'Use polyurea grease. Stop when clean grease shows at the relief plug.',
        tasks: [
          'Clean the grease fittings',
          'Grease both bearings',
          'Run the pump and record bearing temperatures',
        ],
      },
      {
        description: 'Check coupling alignment',
        workType: 'PM',
        estimatedHours: 2,
        longDescription: 'Offset must be within 0.002 in at running temperature.',
        tasks: [
          'Remove the coupling guard',
          'Inspect the coupling insert',
          'Measure alignment and shim the motor',
          'Refit the guard',
        ],
      },
      {
        description: 'Take vibration readings',
        workType: 'PDM',
        estimatedHours: 0.5,
        longDescription: 'Take the readings at normal flow and compare them with the last survey.',
        tasks: [
          'Measure the drive end',
          'Measure the non-drive end',
          'Report any reading above 0.28 in/s',
        ],
      },
      {
        description: 'Inspect impeller and wear rings',
        workType: 'INSP',
        estimatedHours: 4,
        longDescription: 'Replace the wear rings if the clearance has doubled.',
        tasks: [
          'Lift the casing cover',
          'Check the impeller for pitting',
          'Measure wear ring clearance',
          'Close up with a new gasket',
        ],
      },
      {
        description: 'Replace mechanical seal',
        workType: 'CM',
        estimatedHours: 3,
        longDescription:
          'Seal is leaking at the drive end. Check the sleeve for scoring before fitting the new cartridge.',
        tasks: [
          'Isolate and drain the pump',
          'Remove the coupling guard and spacer',
          'Remove the old seal and inspect the sleeve',
          'Fit the new seal cartridge',
          'Run the pump and check for leaks',
        ],
      },
      {
        description: 'Clear blocked suction',
        workType: 'EM',
        estimatedHours: 2,
        longDescription: 'Flow dropped by half and the pump is cavitating.',
        tasks: [
          'Isolate and drain the pump',
          'Open the inspection cover and remove debris',
          'Prime and restart',
        ],
      },
    ],
  },
  dosingPump: {
    craft: 'Mechanic',
    hazards: ['Corrosive chemical under pressure'],
    precautions: [
      'Wear a face shield, apron and chemical gloves',
      'Flush the line with water first',
      'Test the nearest eyewash',
    ],
    lockouts: ['Unplug the pump and lock the chemical supply valve shut'],
    jobPlans: [
      {
        description: 'Verify dosing rate',
        workType: 'PM',
        estimatedHours: 0.5,
        longDescription: 'Drawdown must be within 5% of the set rate.',
        tasks: [
          'Fill the calibration column',
          'Time the drawdown for two minutes',
          'Adjust the stroke length',
        ],
      },
      {
        description: 'Clean check valves and strainer',
        workType: 'PM',
        estimatedHours: 1,
        longDescription: 'Soak scaled parts before refitting them.',
        tasks: [
          'Flush the pump head',
          'Clean the suction strainer',
          'Clean both check valves',
          'Prime the pump',
        ],
      },
      {
        description: 'Replace diaphragm and valves',
        workType: 'CM',
        estimatedHours: 2.5,
        longDescription:
          'The pump loses prime and the leak detector is wet. Use the complete rebuild kit.',
        tasks: [
          'Flush and remove the pump head',
          'Replace the diaphragm',
          'Replace the valve balls and seats',
          'Verify the dosing rate',
        ],
      },
    ],
  },
  blower: {
    craft: 'Mechanic',
    hazards: ['Hot casing and discharge pipe', 'Noise above 95 dB'],
    precautions: ['Let the casing cool for 30 minutes', 'Wear hearing protection'],
    lockouts: ['Lock out the blower breaker and close the discharge valve'],
    jobPlans: [
      {
        description: 'Change blower oil',
        workType: 'PM',
        estimatedHours: 1.5,
        longDescription: 'Use ISO 220 synthetic oil in both sumps.',
        tasks: [
          'Take an oil sample',
          'Drain both sumps',
          'Refill to the middle of the sight glass',
        ],
      },
      {
        description: 'Replace inlet filter',
        workType: 'PM',
        estimatedHours: 0.5,
        longDescription: 'Record the pressure drop before and after.',
        tasks: [
          'Replace the filter element',
          'Wipe out the housing',
          'Reset the restriction indicator',
        ],
      },
      {
        description: 'Check belt tension',
        workType: 'INSP',
        estimatedHours: 0.5,
        longDescription: 'Replace the belts as a matched set if any is glazed.',
        tasks: ['Inspect belts and sheaves', 'Measure deflection', 'Refit the guard'],
      },
      {
        description: 'Blower bearing running hot',
        workType: 'CM',
        estimatedHours: 2,
        longDescription:
          'The drive end bearing reached 195 °F on the night shift. Normal is below 160 °F.',
        tasks: [
          'Check oil level and color',
          'Check belt tension',
          'Measure bearing vibration',
          'Replace the bearing if it is rough',
        ],
      },
    ],
  },
} satisfies Record<string, MaintenancePlan>;
