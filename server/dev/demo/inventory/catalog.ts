import { round, sum } from 'es-toolkit';

export const DEMO_STOREROOMS = [
  { storeroom: 'CENTRAL', description: 'Central store' },
  { storeroom: 'ELECTRICAL', description: 'Electrical shop' },
  { storeroom: 'LUBE', description: 'Oil and chemical store' },
];

interface DemoItem {
  itemnum: string;
  description: string;
  barcode: string;
  issueUnit: string;
  unitCost: number;
  reorderPoint: number;
  storeroom: string;
  bin: string;
}

/** One item per size. `*` in the description stands for the size, and the cost rises with it. */
type Family = [
  prefix: string,
  description: string,
  sizes: string,
  unitCost: number,
  reorderPoint: number,
  issueUnit?: string,
];

// prettier-ignore
const AISLES: { aisle: string; storeroom: string; families: Family[] }[] = [
  { aisle: 'A', storeroom: 'CENTRAL', families: [
    ['BLT', 'V-belt *', 'A38 A42 A46 A50 B44 B46 B48 B50 B52', 9.4, 6],
    ['BRG', 'Ball bearing *', '6205 6206 6207 6208 6209 6210 6305 6306 6308 6309 6310 6312', 12.5, 4],
    ['BRG', 'Spherical roller bearing *', '22210 22212 22214 22216 22218', 96, 1],
    ['PLB', 'Pillow block bearing, * mm', '25 30 35 40 50', 38, 2],
    ['CPL', 'Coupling spider *', 'L090 L100 L110 L150 L190', 11.2, 3],
    ['CHN', 'Roller chain, size *', '40 50 60 80', 14.6, 6, 'm'],
  ] },
  { aisle: 'B', storeroom: 'CENTRAL', families: [
    ['SEAL', 'Seal cartridge, * mm', '25 32 38 45 50 60 65', 310, 1],
    ['SLV', 'Shaft sleeve, * mm', '32 38 45 50 60', 84, 1],
    ['LIP', 'Oil seal, * mm shaft', '25 30 35 40 45 50 60 70', 5.8, 4],
    ['ORG', 'O-ring, EPDM, size *', '210 214 218 222 226 232 240 250', 0.65, 20],
    ['GSK', 'Flange gasket *', 'DN50 DN80 DN100 DN150 DN200 DN250 DN300 DN400', 4.3, 6],
    ['PKG', 'Gland packing, * mm', '6 8 10 12', 16.5, 4, 'm'],
  ] },
  { aisle: 'C', storeroom: 'CENTRAL', families: [
    ['VLB', 'PVC ball valve *', 'DN15 DN20 DN25 DN32 DN40 DN50', 18, 3],
    ['VLC', 'Check valve *', 'DN15 DN20 DN25 DN50 DN80', 42, 2],
    ['ELB', 'PVC elbow *', 'DN15 DN20 DN25 DN32 DN40 DN50', 1.4, 10],
    ['UNI', 'PVC union *', 'DN15 DN20 DN25 DN32 DN40 DN50', 3.9, 6],
    ['DIA', 'Dosing pump diaphragm, * mm', '60 90 120 150', 74, 2],
    ['NOZ', 'Spray nozzle, *° fan', '25 40 65 80', 13.7, 6],
    ['GAU', 'Pressure gauge, 0–* psi', '30 60 100 160 300', 27, 2],
    ['HOS', 'Braided hose, * mm', '10 12 19 25', 2.6, 15, 'm'],
  ] },
  { aisle: 'D', storeroom: 'CENTRAL', families: [
    ['HEX', 'Stainless hex bolt *', 'M8X30 M10X40 M12X50 M12X70 M16X60 M16X80 M20X90 M24X100', 0.55, 40],
    ['NUT', 'Stainless lock nut *', 'M8 M10 M12 M16 M20 M24', 0.2, 50],
    ['WSH', 'Stainless washer *', 'M8 M10 M12 M16 M20 M24', 0.08, 60],
    ['FLT', 'Pleated air filter *', '16X20 16X25 20X20 20X25 24X24', 8.9, 8],
    ['FLB', 'Blower inlet filter, * mm', '150 200 250', 58, 2],
    ['SHM', 'Alignment shim pack, * mm', '50 75 100 125', 21, 2],
  ] },
  { aisle: 'E', storeroom: 'ELECTRICAL', families: [
    ['FUS', 'Time-delay fuse, * A', '2 5 10 15 20 30 60 100', 7.2, 6],
    ['CON', 'Contactor, 3-pole, * A', '9 12 18 25 32 40 65', 46, 1],
    ['OVL', 'Overload relay, up to * A', '4 10 18 25 40', 52, 1],
    ['BRK', 'Circuit breaker, * A', '6 10 16 20 32 63', 15.8, 2],
    ['REL', 'Control relay, * V coil', '12 24 120 240', 13.1, 4],
    ['WIR', 'Panel wire, * AWG', '18 16 14 12 10', 0.5, 50, 'm'],
    ['GLD', 'Cable gland *', 'M16 M20 M25 M32', 1.9, 10],
    ['PTX', 'Pressure transmitter, 0–* psi', '30 100 300', 265, 1],
    ['FSW', 'Float switch, * m cable', '5 10 20', 49, 2],
  ] },
  { aisle: 'L', storeroom: 'LUBE', families: [
    ['GRS', 'Grease cartridge *', 'EP0 EP1 EP2', 6.4, 12],
    ['OIL', 'Gear oil ISO *', '100 150 220 320 460', 7.8, 20, 'L'],
    ['HYD', 'Hydraulic oil ISO *', '32 46 68', 4.9, 20, 'L'],
    ['ENG', 'Engine oil *', '10W30 15W40', 5.6, 15, 'L'],
    ['BUF', 'Buffer solution, pH *', '4 7 10', 19, 2, 'L'],
    ['NTU', 'Turbidity standard, * NTU', '1 10 20 100', 64, 1],
  ] },
];

const BINS_PER_RACK = 4;
const COST_INCREASE_PER_SIZE = 0.14;

/** Returns an EAN-13 code in the range that GS1 reserves for use inside a company. */
function buildBarcode(serialNumber: number): string {
  const body = `20417${String(serialNumber).padStart(7, '0')}`;
  const weightedSum = sum(
    body.split('').map((digit, index) => Number(digit) * (index % 2 ? 3 : 1)),
  );
  return `${body}${(10 - (weightedSum % 10)) % 10}`;
}

export const DEMO_ITEMS: DemoItem[] = AISLES.flatMap(({ aisle, storeroom, families }) =>
  families
    .flatMap(([prefix, description, sizes, unitCost, reorderPoint, issueUnit = 'each']) =>
      sizes.split(' ').map((size, sizeIndex) => ({
        itemnum: `${prefix}-${size}`,
        description: description.replace('*', size.replace('X', ' × ')),
        unitCost: round(unitCost * (1 + sizeIndex * COST_INCREASE_PER_SIZE), 2),
        issueUnit,
        reorderPoint,
      })),
    )
    .map((item, index) => {
      const rack = String(Math.floor(index / BINS_PER_RACK) + 1).padStart(2, '0');
      return { ...item, storeroom, bin: `${aisle}-${rack}-${(index % BINS_PER_RACK) + 1}` };
    }),
).map((item, index) => ({ ...item, barcode: buildBarcode(index + 1) }));
