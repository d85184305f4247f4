import type { Grant } from '../../src/api/types';
import type { RecordOf, RecordType } from '../../src/domain/records/recordKeys';
import type { PayloadOf, TransactionKind } from '../../src/domain/transactions/types';
import type { UserServices } from '../../src/services/createUserServices';

/** Returns one of `options`, as fast-check decides. Throws `NoOptionError` if there is none. */
export type Choose = <const Option>(options: readonly Option[]) => Option;

/** The device displays nothing that the action applies to. */
export class NoOptionError extends Error {}

export interface GeneratorContext {
  services: UserServices;
  choose: Choose;
  username: string;
  /** The time on the device's clock. */
  now: Date;
  createUuid(): string;
  /** Chooses among the records that the device displays, which include its pending changes. */
  chooseRecord<Type extends RecordType>(
    type: Type,
    isEligible?: (record: RecordOf<Type>) => boolean,
  ): Promise<RecordOf<Type>>;
}

export interface PayloadGenerator<Kind extends TransactionKind> {
  /** The grant without which no screen offers this kind. */
  grant: Grant;
  generatePayload(context: GeneratorContext): Promise<PayloadOf<Kind>>;
}

/** The generators of the kinds that start with `Prefix`. */
export type PayloadGenerators<Prefix extends string = string> = {
  [Kind in Extract<TransactionKind, `${Prefix}.${string}`>]: PayloadGenerator<Kind>;
};

export const TEXTS = ['Seal leaks', 'Überhitzt: 100% load', "Operator's \\ note 🔧"];
export const DATES = ['2030-01-31', '2032-02-29'];
export const POSITION = { lat: 45.523064, lon: -122.676483 };

export function readDisplayedRecords<Type extends RecordType>(
  { records }: UserServices,
  type: Type,
): Promise<RecordOf<Type>[]> {
  return records.findLocalRecords({ type, conditions: [], orderBy: [] });
}

export function createGeneratorContext(services: UserServices, choose: Choose): GeneratorContext {
  const { adapters, sessionStore } = services;
  return {
    services,
    choose,
    username: sessionStore.getState().profile.user.username,
    now: adapters.getCurrentTime(),
    createUuid: adapters.createUuid,
    async chooseRecord(type, isEligible = () => true) {
      return choose((await readDisplayedRecords(services, type)).filter(isEligible));
    },
  };
}
