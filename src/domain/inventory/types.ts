import type { Schemas } from '../../api/types';

export type Item = Schemas['Item'];
export type ItemSummary = Schemas['ItemSummary'];
export type BinStock = Schemas['BinStock'];
export type Balance = Schemas['Balance'];
export type Movement = Schemas['Movement'];
export type Storeroom = Schemas['Storeroom'];
export type StockStatus = Schemas['StockStatus'];
export type CountStatus = Schemas['CountStatus'];

export type BinAddress = Pick<BinStock, 'storeroom' | 'bin'>;
