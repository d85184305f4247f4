import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Grant } from '../../../api/types';
import { OperatingStatusBadge } from '../../../components/assets/OperatingStatusBadge';
import { Screen } from '../../../components/layout/Screen';
import { NotSyncedBadge } from '../../../components/NotSyncedBadge';
import { ReadFallback } from '../../../components/ReadFallback';
import { TopTabs } from '../../../components/TopTabs';
import type { RecordOf } from '../../../domain/records/recordKeys';
import { useProfile } from '../../../hooks/useProfile';
import { useRecord } from '../../../hooks/useRecord';
import type { assets } from '../../../i18n/en/assets';
import { RecordHeading } from './RecordHeading';

export type DetailTabKey = keyof typeof assets.tabs;

export interface DetailTab<Data> {
  key: DetailTabKey;
  grant?: Grant;
  /** The tab is a list that scrolls by itself. */
  isList?: boolean;
  renderContent: (record: Data) => ReactNode;
}

interface TabbedDetailProps<Type extends 'asset' | 'location'> {
  type: Type;
  id: string;
  tabs: DetailTab<RecordOf<Type>>[];
  initialTab?: DetailTabKey;
  renderActionBar: (record: RecordOf<Type>) => ReactNode;
}

/** The frame of the asset screen and the location screen. */
export function TabbedDetail<Type extends 'asset' | 'location'>({
  type,
  id,
  tabs,
  initialTab = 'details',
  renderActionBar,
}: TabbedDetailProps<Type>): ReactElement {
  const { t } = useTranslation();
  const { grants } = useProfile();
  const read = useRecord(type, id);
  const [selectedKey, setSelectedKey] = useState(initialTab);
  const record = read.data;

  if (!record) {
    return (
      <Screen title={id}>
        <ReadFallback read={read} />
      </Screen>
    );
  }

  const selectedTab = tabs.find(({ key }) => key === selectedKey);
  const permittedTabs = tabs
    .filter(({ grant }) => !grant || grants.includes(grant))
    .map(({ key }) => ({ key, label: t(`assets.tabs.${key}`) }));
  return (
    <Screen
      title={id}
      headerContent={
        <RecordHeading title={record.description}>
          <OperatingStatusBadge status={record.status} />
          <NotSyncedBadge type={type} id={id} />
        </RecordHeading>
      }
      tabs={<TopTabs tabs={permittedTabs} selectedKey={selectedKey} onSelect={setSelectedKey} />}
      contentKey={selectedKey}
      layout={selectedTab?.isList ? 'fill' : 'column'}
      actionBar={renderActionBar(record)}
      onRefresh={read.refresh}
    >
      {selectedTab?.renderContent(record)}
    </Screen>
  );
}
