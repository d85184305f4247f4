import type { MaintenancePlan } from './maintenancePlan.js';

export const PROCESS_PLANS = {
  screen: {
    craft: 'Mechanic',
    hazards: ['Moving baskets can start automatically', 'Open channel with fast water'],
    precautions: ['Wear a life vest and tie off'],
    lockouts: ['Lock out the screen drive and the wash water valve'],
    jobPlans: [
      {
        description: 'Lubricate screen chain',
        workType: 'PM',
        estimatedHours: 1,
        longDescription: 'Use food-grade grease only.',
        tasks: [
          'Grease the head shaft bearings',
          'Lubricate the carrier chain',
          'Check chain tension',
        ],
      },
      {
        description: 'Inspect screen baskets',
        workType: 'INSP',
        estimatedHours: 1.5,
        longDescription: 'Turn the screen through one full revolution.',
        tasks: [
          'Check the mesh for tears',
          'Tighten loose basket bolts',
          'Check the spray pattern',
        ],
      },
      {
        description: 'Replace screen wash nozzle',
        workType: 'CM',
        estimatedHours: 1,
        longDescription: 'One nozzle is worn and leaves a stripe of debris on the baskets.',
        tasks: ['Isolate the spray header', 'Replace the nozzle', 'Check the spray pattern'],
      },
    ],
  },
  mixer: {
    craft: 'Mechanic',
    hazards: ['Rotating shaft', 'Open basin'],
    precautions: ['Keep the guard rails in place', 'Wear a life vest at the basin edge'],
    lockouts: ['Lock out the mixer at its local disconnect'],
    jobPlans: [
      {
        description: 'Change gearbox oil',
        workType: 'PM',
        estimatedHours: 1.5,
        longDescription: 'Drain while warm. Use food-grade gear oil.',
        tasks: [
          'Drain the gearbox',
          'Clean the magnetic plug and breather',
          'Refill and check for leaks',
        ],
      },
      {
        description: 'Inspect shaft and paddles',
        workType: 'INSP',
        estimatedHours: 1,
        longDescription: 'Arrange with operations to lower the level first.',
        tasks: ['Check shaft runout', 'Check the paddle bolts', 'Remove rags and scale'],
      },
      {
        description: 'Repair gearbox oil leak',
        workType: 'CM',
        estimatedHours: 3,
        longDescription: 'Oil is weeping from the output shaft seal.',
        tasks: [
          'Fit a drip tray',
          'Replace the output seal',
          'Top up the oil and run for ten minutes',
        ],
      },
    ],
  },
  clarifier: {
    craft: 'Mechanic',
    hazards: ['Slow-moving rake with high torque', 'Wet walkway over open water'],
    precautions: ['Wear a life vest on the bridge'],
    lockouts: ['Lock out the rake drive at the bridge disconnect'],
    jobPlans: [
      {
        description: 'Grease clarifier drive',
        workType: 'PM',
        estimatedHours: 0.5,
        longDescription: 'Drain any condensate from the main gear housing first.',
        tasks: ['Drain condensate', 'Grease the turntable bearing', 'Check the oil level'],
      },
      {
        description: 'Test torque overload switch',
        workType: 'INSP',
        estimatedHours: 1,
        longDescription: 'The alarm trips at 60% torque and the cutout at 85%.',
        tasks: [
          'Tell the control room',
          'Trip the alarm switch',
          'Trip the cutout switch and reset it',
        ],
      },
      {
        description: 'Replace skimmer blade',
        workType: 'CM',
        estimatedHours: 2,
        longDescription: 'The rubber wiper is torn and scum is passing the trough.',
        tasks: ['Park the skimmer at the bridge', 'Replace the wiper', 'Watch one full revolution'],
      },
    ],
  },
  filter: {
    craft: 'Mechanic',
    hazards: ['Confined space', 'A backwash can start automatically'],
    precautions: ['Get an entry permit and post an attendant', 'Disinfect boots and tools'],
    lockouts: ['Lock the inlet, backwash and air scour valves shut'],
    jobPlans: [
      {
        description: 'Measure filter media depth',
        workType: 'INSP',
        estimatedHours: 1.5,
        longDescription: 'Design depth is 18 in of anthracite over 12 in of sand.',
        tasks: [
          'Drain to the media surface',
          'Probe at six points',
          'Look for mudballs and cracks',
        ],
      },
      {
        description: 'Wash down walls and troughs',
        workType: 'PM',
        estimatedHours: 2,
        longDescription: 'Backwash the filter before it returns to service.',
        tasks: [
          'Lower the water level',
          'Pressure wash walls and troughs',
          'Check that the troughs are level',
        ],
      },
      {
        description: 'Top up anthracite',
        workType: 'CM',
        estimatedHours: 4,
        longDescription: 'The bed is 3 in below its design depth.',
        tasks: [
          'Add anthracite to the mark',
          'Backwash twice and skim the fines',
          'Disinfect and take a sample',
        ],
      },
    ],
  },
  valve: {
    craft: 'Mechanic',
    hazards: ['The actuator can move on a remote signal'],
    precautions: ['Tell the control room and switch to local', 'Keep hands clear of the linkage'],
    lockouts: [],
    jobPlans: [
      {
        description: 'Exercise valve and actuator',
        workType: 'PM',
        estimatedHours: 0.5,
        longDescription: 'Full travel should take about 60 seconds.',
        tasks: ['Stroke fully closed and open', 'Check the position signal', 'Return to remote'],
      },
      {
        description: 'Lubricate stem and gearbox',
        workType: 'PM',
        estimatedHours: 0.5,
        longDescription: 'Look for water in the gearbox.',
        tasks: ['Clean and grease the stem', 'Check the gearbox grease', 'Test the handwheel'],
      },
      {
        description: 'Repack leaking valve stem',
        workType: 'CM',
        estimatedHours: 2,
        longDescription: 'The gland drips steadily and has no adjustment left.',
        tasks: [
          'Isolate and relieve pressure',
          'Replace the packing rings',
          'Stroke the valve and adjust the gland',
        ],
      },
    ],
  },
} satisfies Record<string, MaintenancePlan>;
