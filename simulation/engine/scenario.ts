import * as fc from 'fast-check';

import { NoOptionError, type Choose } from '../generators/context';
import { ACTIONS, type ActionName } from './actions';
import { FAULT_TYPES, type Fault } from './NetworkLink';

export interface Step {
  actionName: ActionName;
  /** For the next requests of the device that acts. */
  faults: readonly (Fault | null)[];
  /** Makes the choices that depend on the state of the run, starting with the device that acts. */
  choose: Choose;
}

export interface Scenario {
  steps: Step[];
  choose: Choose;
}

const STEP_COUNT = 24;

function createChooser(generateValue: fc.GeneratorValue): Choose {
  return <Option>(options: readonly Option[]) => {
    if (options.length === 0) throw new NoOptionError();
    return options[generateValue(fc.nat, options.length - 1)] as Option;
  };
}

const faultArbitrary = fc.record({
  type: fc.constantFrom(...FAULT_TYPES),
  delayStepCount: fc.integer({ min: 1, max: 8 }),
});

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  actionName: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, { weight }]) => ({
      weight,
      arbitrary: fc.constant(name as ActionName),
    })),
  ),
  faults: fc.array(fc.option(faultArbitrary, { freq: 4 }), { maxLength: 3 }),
  choose: fc.gen().map(createChooser),
});

export const scenarioArbitrary: fc.Arbitrary<Scenario> = fc.record({
  // A step is rarely null, so runs have about the same length and shrinking can still remove any.
  steps: fc
    .array(fc.option(stepArbitrary, { freq: 50 }), { minLength: STEP_COUNT, maxLength: STEP_COUNT })
    .map((steps) => steps.filter((step) => step !== null)),
  choose: fc.gen().map(createChooser),
});
