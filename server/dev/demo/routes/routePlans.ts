import type { routeQuestions } from '../../../src/database/schema/routes.js';
import { MAIN_SITE, OTHER_SITE } from '../demoContext.js';

export interface QuestionPlan {
  question: Omit<typeof routeQuestions.$inferInsert, 'siteId' | 'routeId' | 'seq' | 'questionId'>;
  /** The answer in past results. Without one, the question was left blank. */
  usualAnswer?: string;
  /** The answer in the few past results that failed. */
  failure?: { value: string; note: string };
}

export interface StopPlan {
  assetnum?: string;
  location?: string;
  meterNames?: string[];
  questions: QuestionPlan[];
}

export interface RoutePlan {
  siteId: string;
  routeId: string;
  description: string;
  instructions?: string;
  intervalDays: number;
  /** The usernames of those who run the route, and the days since the last inspection. */
  history?: { crew: string[]; daysSinceLast: number };
  stops: StopPlan[];
}

function defineCheck(text: string, failureNote: string): QuestionPlan {
  return {
    question: { type: 'passFail', text },
    usualAnswer: 'pass',
    failure: { value: 'fail', note: failureNote },
  };
}

function defineNumber(text: string, unit: string, [min, usual, max]: number[]): QuestionPlan {
  return { question: { type: 'number', text, unit, min, max }, usualAnswer: String(usual) };
}

/** The first of `choices` is the usual answer, and the last one fails. */
function defineChoice(text: string, choices: string[]): QuestionPlan {
  return {
    question: { type: 'choice', text, choices, failingChoices: choices.slice(-1) },
    usualAnswer: choices[0],
  };
}

function definePumpStop(assetnum: string): StopPlan {
  return {
    assetnum,
    meterNames: ['RUNHOURS', 'PRESSURE'],
    questions: [defineCheck('Coupling guard is secure', 'One guard bolt is missing.')],
  };
}

const REMARKS: QuestionPlan = { question: { type: 'text', text: 'Remarks', isRequired: false } };

export const ROUTE_PLANS: RoutePlan[] = [
  {
    siteId: MAIN_SITE.siteId,
    routeId: 'RT-101',
    description: 'Daily pump round',
    instructions: 'Read each pressure with the pump running. Wear hearing protection indoors.',
    intervalDays: 1,
    history: { crew: ['tom', 'dana', 'lukasz'], daysSinceLast: 1 },
    stops: ['P-111', 'P-101', 'P-102', 'P-103', 'P-401', 'P-501', 'P-502', 'P-601'].map(
      definePumpStop,
    ),
  },
  {
    siteId: MAIN_SITE.siteId,
    routeId: 'RT-102',
    description: 'Standby power check',
    instructions: 'Tell the control room before you start the generator.',
    intervalDays: 7,
    history: { crew: ['lee', 'mei'], daysSinceLast: 9 },
    stops: [
      {
        assetnum: 'G-701',
        questions: [
          defineCheck('Starts within 10 seconds', 'Cranked three times before it caught.'),
          defineNumber('Battery voltage', 'V', [24, 26.8, 29]),
        ],
      },
      {
        assetnum: 'MCC-701',
        questions: [
          defineCheck('Indicator lamps work', 'The run lamp on bucket 3 is out.'),
          { question: { type: 'photo', text: 'Photo of the panel', isRequired: false } },
        ],
      },
      {
        location: 'GENROOM',
        questions: [defineChoice('Floor under the day tank', ['Dry', 'Stained', 'Wet']), REMARKS],
      },
    ],
  },
  {
    siteId: MAIN_SITE.siteId,
    routeId: 'RT-103',
    description: 'Turbidity and flow readings',
    intervalDays: 1,
    history: { crew: ['priya'], daysSinceLast: 1 },
    stops: ['FT-101', 'AT-401', 'AT-402', 'AT-403', 'AT-404', 'FT-501'].map((assetnum) => ({
      assetnum,
      questions: [],
    })),
  },
  {
    siteId: MAIN_SITE.siteId,
    routeId: 'RT-104',
    description: 'Weekly blower inspection',
    intervalDays: 7,
    history: { crew: ['dana', 'tom'], daysSinceLast: 4 },
    stops: ['B-201', 'B-202', 'B-203', 'B-401', 'B-402'].map((assetnum) => ({
      assetnum,
      questions: [
        defineCheck('Belts are tight and undamaged', 'The outer belt is glazed.'),
        defineChoice('Inlet filter', ['Clean', 'Dusty', 'Blocked']),
      ],
    })),
  },
  {
    siteId: MAIN_SITE.siteId,
    routeId: 'RT-105',
    description: 'Chemical safety walk',
    instructions: 'Wear goggles and gloves. Run each eyewash station for three minutes.',
    intervalDays: 30,
    stops: ['CHEM', 'COAG', 'LAB'].map((location) => ({
      location,
      questions: [
        defineCheck('Eyewash station runs clear', 'The water runs rusty.'),
        defineNumber('Eyewash temperature', '°F', [60, 72, 100]),
        defineChoice('Spill kit', ['Sealed', 'Opened', 'Missing']),
        { question: { type: 'photo', text: 'Photo of the inspection tag' } },
        REMARKS,
      ],
    })),
  },
  {
    siteId: OTHER_SITE.siteId,
    routeId: 'RT-901',
    description: 'Booster pump round',
    intervalDays: 2,
    history: { crew: ['morgan'], daysSinceLast: 1 },
    stops: ['BP-901', 'BP-902', 'BP-903'].map(definePumpStop),
  },
];
