import type { BalanceFilter } from '../../domain/inventory/listQueries';
import type { BinAddress, StockStatus } from '../../domain/inventory/types';
import type { PayloadOf, TransactionKind } from '../../domain/transactions/types';
import { CountReviewScreen } from '../../screens/inventory/counts/CountReviewScreen';
import { CountSummaryScreen } from '../../screens/inventory/counts/CountSummaryScreen';
import { PhysicalCountScreen } from '../../screens/inventory/counts/PhysicalCountScreen';
import { StoreroomsScreen } from '../../screens/inventory/counts/StoreroomsScreen';
import { CountFormScreen } from '../../screens/inventory/forms/CountFormScreen';
import { IssueFormScreen } from '../../screens/inventory/forms/IssueFormScreen';
import { ReturnFormScreen } from '../../screens/inventory/forms/ReturnFormScreen';
import { TransferFormScreen } from '../../screens/inventory/forms/TransferFormScreen';
import { BinDetailScreen } from '../../screens/inventory/items/BinDetailScreen';
import {
  FilteredItemsScreen,
  InventoryScreen,
} from '../../screens/inventory/items/InventoryScreen';
import { ItemDetailScreen } from '../../screens/inventory/items/ItemDetailScreen';
import { ItemMovementsScreen } from '../../screens/inventory/items/ItemMovementsScreen';
import type { RouteScreens } from '../types';

/** A form's initial values. With `localId`, the form edits that queued change. */
type FormParams<Kind extends TransactionKind> = Partial<PayloadOf<Kind>> & { localId?: string };

export type InventoryParamList = {
  Inventory: undefined;
  FilteredItems: { stockStatus?: StockStatus };
  /** `source` is the bin that the item's actions start from. */
  ItemDetail: { itemnum: string; source?: BinAddress };
  /** With `returnable`, lists the issues that can be returned. */
  ItemMovements: { itemnum: string; returnable?: boolean };
  BinDetail: BinAddress;
  IssueForm: FormParams<'inventory.issue'>;
  ReturnForm: FormParams<'inventory.return'> & Omit<PayloadOf<'inventory.return'>, 'qty'>;
  TransferForm: FormParams<'inventory.transfer'> & { itemnum: string };
  CountForm: FormParams<'inventory.count'> & { itemnum: string };
  PhysicalCounts: undefined;
  PhysicalCount: { storeroom: string };
  CountSummary: { storeroom: string };
  CountReview: { title: string; filter: BalanceFilter };
};

export const inventoryRoutes: RouteScreens<InventoryParamList> = {
  Inventory: InventoryScreen,
  FilteredItems: FilteredItemsScreen,
  ItemDetail: ItemDetailScreen,
  ItemMovements: ItemMovementsScreen,
  BinDetail: BinDetailScreen,
  IssueForm: IssueFormScreen,
  ReturnForm: ReturnFormScreen,
  TransferForm: TransferFormScreen,
  CountForm: CountFormScreen,
  PhysicalCounts: StoreroomsScreen,
  PhysicalCount: PhysicalCountScreen,
  CountSummary: CountSummaryScreen,
  CountReview: CountReviewScreen,
};
