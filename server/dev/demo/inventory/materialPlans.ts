/** The planned quantity of each item, by the description of the work order. */
export const MATERIAL_PLANS: Record<string, Record<string, number>> = {
  'Replace mechanical seal': { 'SEAL-45': 1, 'SLV-45': 1, 'ORG-226': 2 },
  'Blower bearing running hot': { 'BRG-6309': 2, 'LIP-45': 2 },
  'Grease pump bearings': { 'GRS-EP2': 1 },
  'Grease clarifier drive': { 'GRS-EP1': 2 },
  'Replace air filters': { 'FLT-20X25': 4 },
  'Replace inlet filter': { 'FLB-200': 1 },
  'Replace squealing fan belt': { 'BLT-B52': 2 },
  'Change blower oil': { 'OIL-220': 3.5 },
  'Change gearbox oil': { 'OIL-320': 12 },
  'Repair gearbox oil leak': { 'LIP-60': 1, 'OIL-320': 4 },
  'Replace diaphragm and valves': { 'DIA-90': 1, 'VLC-DN15': 2 },
  'Rebuild chlorine dosing pump': { 'DIA-120': 1, 'VLC-DN15': 2 },
  'Replace screen wash nozzle': { 'NOZ-65': 2 },
  'Repack leaking valve stem': { 'PKG-10': 0.8 },
  'Replace chattering contactor': { 'CON-32': 1 },
  'Calibrate turbidity analyzer': { 'NTU-20': 1 },
};
