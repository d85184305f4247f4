import { xor } from 'es-toolkit/array/xor';
import { omit } from 'es-toolkit/object/omit';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { Schemas } from '../../../api/types';
import { Badge } from '../../../components/Badge';
import { Chip } from '../../../components/Chip';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { Row } from '../../../components/layout/Flex';
import { ListRow } from '../../../components/ListRow';
import { spacing } from '../../../constants/theme';
import { useFormatter } from '../../../hooks/useFormatter';
import { useUserServices } from '../../../hooks/useServices';
import { joinDetails } from '../../../i18n/createFormatter';
import { formatFileSize } from '../../../i18n/formatFileSize';
import { DATASET_ICONS } from './datasetIcons';
import type { DatasetChoice } from './useDatasetChoice';

interface PartitionChipsProps {
  partitions: Schemas['Partition'][];
  /** `null` stands for all partitions, including those added later. */
  chosenKeys: string[] | null;
  onChange: (keys: string[] | null) => void;
}

function PartitionChips({ partitions, chosenKeys, onChange }: PartitionChipsProps): ReactElement {
  const keys = partitions.map(({ key }) => key).filter((key) => chosenKeys?.includes(key) ?? true);

  function togglePartition(key: string): void {
    const nextKeys = xor(keys, [key]);
    onChange(nextKeys.length === partitions.length ? null : nextKeys);
  }

  return (
    <Row canWrap style={styles.partitions}>
      {partitions.map(({ key, label }) => (
        <Chip
          key={key}
          label={label}
          icon={keys.includes(key) ? Check : undefined}
          isSelected={keys.includes(key)}
          onPress={() => togglePartition(key)}
        />
      ))}
    </Row>
  );
}

interface DatasetRowProps {
  summary: Schemas['DatasetSummary'];
  choice: DatasetChoice;
  isEditable: boolean;
}

export function DatasetRow({ summary, choice, isEditable }: DatasetRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatter();
  const { dataset: name, partitions = [] } = summary;
  const { choices, changeChoices } = choice;
  const status = useStore(useUserServices().offlineDataStore, ({ datasets }) =>
    datasets.find((dataset) => dataset.name === name),
  );
  const chosenKeys = choices[name];

  function describeContent(): string {
    if (!status?.completedAt) {
      return joinDetails(
        t('offlineData.recordCount', { count: summary.recordCount }),
        status && t('offlineData.notDownloaded'),
      );
    }
    return joinDetails(
      t('offlineData.recordCount', { count: status.recordCount }),
      formatFileSize(status.byteCount, t),
      formatTimeAgo(status.completedAt),
    );
  }

  /** A data set without any partition is no longer chosen. */
  function choosePartitions(keys: string[] | null): void {
    changeChoices(keys?.length === 0 ? omit(choices, [name]) : { ...choices, [name]: keys });
  }

  const rowProps = {
    icon: DATASET_ICONS[name],
    title: t(`offlineData.datasets.${name}.title`),
    subtitle: `${t(`offlineData.datasets.${name}.description`)}\n${describeContent()}`,
  };
  if (!isEditable) return <ListRow {...rowProps} />;
  if (name === 'reference')
    return <ListRow {...rowProps} trailing={<Badge label={t('offlineData.always')} />} />;
  return (
    <>
      <SwitchRow
        {...rowProps}
        value={chosenKeys !== undefined}
        onChange={(isOn) => choosePartitions(isOn ? null : [])}
      />
      {chosenKeys !== undefined && partitions.length > 1 && (
        <PartitionChips
          partitions={partitions}
          chosenKeys={chosenKeys}
          onChange={choosePartitions}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  partitions: { rowGap: 0, paddingBottom: spacing.sm },
});
