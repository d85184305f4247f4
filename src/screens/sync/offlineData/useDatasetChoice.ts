import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit/array/sortBy';
import { useState } from 'react';
import { useStore } from 'zustand';

import type { DatasetName, Schemas } from '../../../api/types';
import type { PartitionChoices } from '../../../database/datasetTable';
import { useDeviceAction } from '../../../hooks/useDeviceAction';
import { useUserServices } from '../../../hooks/useServices';
import { DATASET_ICONS } from './datasetIcons';

export interface DatasetChoice {
  /** What the user may download. Without the server's answer, what is already chosen. */
  summaries: Schemas['DatasetSummary'][];
  summariesError: Error | null;
  reloadSummaries: () => Promise<unknown>;
  /** Has a key for each chosen data set. */
  choices: PartitionChoices;
  /** Once a download has been started, a new choice takes effect at once. */
  changeChoices: (choices: PartitionChoices) => void;
  /** Starts, resumes or refreshes the download of `choices`. */
  downloadChoices: () => void;
}

const DISPLAY_ORDER = Object.keys(DATASET_ICONS);

export function useDatasetChoice(): DatasetChoice {
  const { sync, offlineData, offlineDataStore, connectionStore, queryClient } = useUserServices();
  const runAction = useDeviceAction();
  const isFocused = useIsFocused();
  const isReachable = useStore(connectionStore, (state) => state.isReachable);
  const datasets = useStore(offlineDataStore, (state) => state.datasets);
  const [editedChoices, setEditedChoices] = useState<PartitionChoices | null>(null);
  // Not `useRead`: a download also works while the app is Offline and waits for Sync.
  const query = useQuery(
    {
      queryKey: ['server', 'datasets'],
      queryFn: ({ signal }) =>
        sync.readFromServer((api) => api.fetchData((client) => client.GET('/offline'), { signal })),
      enabled: isReachable && isFocused,
    },
    queryClient,
  );

  const summaries =
    query.data?.items ?? datasets.map(({ name, recordCount }) => ({ dataset: name, recordCount }));
  const hasSavedChoices = datasets.length > 0;
  const savedEntries = datasets.map(({ name, partitions }) => [name, partitions]);
  const defaultEntries = summaries.map(({ dataset }) => [dataset, null]);
  const choices: PartitionChoices =
    editedChoices ?? Object.fromEntries(hasSavedChoices ? savedEntries : defaultEntries);

  async function downloadDatasets(nextChoices: PartitionChoices): Promise<void> {
    const names = Object.keys(nextChoices) as DatasetName[];
    await runAction(() => offlineData.prepareDatasets(names, nextChoices));
    setEditedChoices((current) => (current === nextChoices ? null : current));
  }

  return {
    summaries: sortBy(summaries, [({ dataset }) => DISPLAY_ORDER.indexOf(dataset)]),
    summariesError: query.isFetching ? null : query.error,
    reloadSummaries: query.refetch,
    choices,
    changeChoices(nextChoices) {
      setEditedChoices(nextChoices);
      if (hasSavedChoices) void downloadDatasets(nextChoices);
    },
    downloadChoices: () => void downloadDatasets(choices),
  };
}
