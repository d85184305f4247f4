import type { MaintenancePlan } from './maintenancePlan.js';

export const UTILITY_PLANS = {
  hoist: {
    craft: 'Mechanic',
    hazards: ['Suspended load', 'Work at height'],
    precautions: ['Rope off the floor below', 'Wear a harness on the platform'],
    lockouts: [],
    jobPlans: [
      {
        description: 'Inspect hoist chain',
        workType: 'INSP',
        estimatedHours: 1,
        longDescription: 'Take the hoist out of service if the chain has stretched by 2%.',
        tasks: [
          'Gauge the chain links',
          'Check the hook and latch',
          'Test the brake and limit switches',
        ],
      },
      {
        description: 'Adjust hoist brake',
        workType: 'CM',
        estimatedHours: 1.5,
        longDescription: 'The hook drifts down under load.',
        tasks: ['Measure the brake gap', 'Adjust or replace the disc', 'Test with the rated load'],
      },
    ],
  },
  airHandler: {
    craft: 'Mechanic',
    hazards: ['The fan coasts after it is switched off'],
    precautions: ['Wear a dust mask'],
    lockouts: ['Lock out the fan at its disconnect'],
    jobPlans: [
      {
        description: 'Replace air filters',
        workType: 'PM',
        estimatedHours: 0.5,
        longDescription: 'Write the date on each new filter.',
        tasks: ['Replace the filters', 'Clear the condensate drain', 'Record the pressure drop'],
      },
      {
        description: 'Replace squealing fan belt',
        workType: 'CM',
        estimatedHours: 1,
        longDescription: 'The belt slips at every start.',
        tasks: ['Replace the belt', 'Align the sheaves', 'Check the motor current'],
      },
    ],
  },
  generator: {
    craft: 'Mechanic',
    hazards: ['The engine starts automatically', 'Hot exhaust'],
    precautions: [
      'Set the controller to Off before touching the engine',
      'Wear hearing protection',
    ],
    lockouts: [],
    jobPlans: [
      {
        description: 'Check coolant and batteries',
        workType: 'PM',
        estimatedHours: 0.5,
        longDescription: 'Leave the controller in Auto afterward.',
        tasks: [
          'Check coolant and oil levels',
          'Load test the batteries',
          'Check the block heater',
        ],
      },
    ],
  },
} satisfies Record<string, MaintenancePlan>;
