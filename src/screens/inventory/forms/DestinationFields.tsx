import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { FormTextField } from '../../../components/forms/FormTextField';
import { SelectField } from '../../../components/forms/SelectField';
import { Row } from '../../../components/layout/Flex';
import { OptionSheet } from '../../../components/overlays/OptionSheet';
import type { BinStock, Item } from '../../../domain/inventory/types';
import { matchesCode } from '../../../domain/scan/codes';
import { useAllRows } from '../../../hooks/useAllRows';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { STOREROOM_SOURCE } from '../../../services/inventory/sources';
import type { MovementForm } from './useMovementForm';

const MAX_BIN_LENGTH = 100;

/** The storeroom and the bin that a transfer goes to. The bin can be a new one. */
export function DestinationFields({
  movement,
  item,
}: {
  movement: MovementForm;
  item: Item;
}): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const sheet = useDisclosure();
  const storerooms = useAllRows(STOREROOM_SOURCE).data ?? [];
  const { toStoreroom, toBin } = movement.values;
  const findItemBins = (storeroom: string): BinStock[] =>
    item.balances.filter((stock) => stock.storeroom === storeroom);
  const findSuggestedBins = (storeroom: string): BinStock[] =>
    findItemBins(storeroom).filter((stock) => stock !== movement.source);
  const suggestedBins = findSuggestedBins(toStoreroom);
  const isNewBin =
    toBin !== '' && !findItemBins(toStoreroom).some(({ bin }) => matchesCode(toBin, bin));

  return (
    <>
      <Row align="flex-start" canWrap>
        <View style={{ flexGrow: 3, flexShrink: 1, flexBasis: 185 * fontScale }}>
          <SelectField
            label={t('inventory.form.toStoreroom')}
            valueText={storerooms.find(({ id }) => id === toStoreroom)?.description}
            error={movement.getError('toStoreroom')}
            onPress={sheet.open}
          />
        </View>
        <View style={{ flexGrow: 2, flexBasis: 110 * fontScale }}>
          <FormTextField
            control={movement.form.control}
            name="toBin"
            label={t('inventory.form.toBin')}
            hint={isNewBin ? t('inventory.form.toBinHint') : undefined}
            maxLength={MAX_BIN_LENGTH}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </View>
      </Row>
      {suggestedBins.length > 1 && (
        <Row canWrap>
          {suggestedBins.map((stock) => (
            <Chip
              key={stock.bin}
              label={stock.bin}
              isSelected={matchesCode(toBin, stock.bin)}
              onPress={() => movement.setDestination(stock)}
            />
          ))}
        </Row>
      )}
      <OptionSheet
        title={t('inventory.form.toStoreroom')}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        options={storerooms.map(({ id, description }) => ({ value: id, label: description }))}
        selectedValue={toStoreroom}
        onSelect={(storeroom) =>
          movement.setDestination(findSuggestedBins(storeroom)[0] ?? { storeroom, bin: toBin })
        }
      />
    </>
  );
}
