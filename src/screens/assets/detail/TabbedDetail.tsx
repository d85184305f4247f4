import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Grant } from '../../../api/types';
import { ActionRow } from '../../../components/ActionRow';
import { OperatingStatusBadge } from '../../../components/assets/OperatingStatusBadge';
import { AttachmentsPanel } from '../../../components/attachments/AttachmentsPanel';
import { Button } from '../../../components/Button';
import { RecordHeading } from '../../../components/layout/RecordHeading';
import { Screen } from '../../../components/layout/Screen';
import { NotSyncedBadge } from '../../../components/NotSyncedBadge';
import { ReadFallback } from '../../../components/ReadFallback';
import { TopTabs } from '../../../components/TopTabs';
import type { RecordOf } from '../../../domain/records/recordKeys';
import { useCapture } from '../../../hooks/useCapture';
import { useProfile } from '../../../hooks/useProfile';
import { useRecord } from '../../../hooks/useRecord';
import type { assets } from '../../../i18n/en/assets';

export type DetailTabKey = keyof typeof assets.tabs;

export interface DetailTab<Data> {
  key: DetailTabKey;
  grant?: Grant;
  /** The tab is a list that scrolls by itself. */
  isList?: boolean;
  renderContent: (record: Data) => ReactNode;
}

export interface DetailAction {
  grant: Grant;
  icon: LucideIcon;
  label: string;
  /** Replaces `label` on the primary button, which shows under every tab. */
  buttonLabel?: string;
  onPress: () => void;
}

interface TabbedDetailProps<Type extends 'asset' | 'location'> {
  type: Type;
  id: string;
  tabs: DetailTab<RecordOf<Type>>[];
  initialTab?: DetailTabKey;
  /** The first permitted action is the primary button. The others are tiles. */
  actions: DetailAction[];
}

/** The frame of the asset screen and the location screen, with their photos and documents. */
export function TabbedDetail<Type extends 'asset' | 'location'>({
  type,
  id,
  tabs,
  initialTab = 'details',
  actions,
}: TabbedDetailProps<Type>): ReactElement {
  const { t } = useTranslation();
  const { grants } = useProfile();
  const read = useRecord(type, id);
  const [selectedKey, setSelectedKey] = useState(initialTab);
  const owner = { ownerType: type, ownerId: id, ownerLabel: id };
  const { takePhotos } = useCapture(owner);
  const record = read.data;

  if (!record) {
    return (
      <Screen title={id}>
        <ReadFallback read={read} />
      </Screen>
    );
  }

  const photoAction: DetailAction = {
    grant: 'assets.photograph',
    icon: Camera,
    label: t('assets.detail.photo'),
    onPress: takePhotos,
  };
  const [primaryAction, ...tileActions] = [...actions, photoAction].filter(({ grant }) =>
    grants.includes(grant),
  );
  const attachmentsTab: DetailTab<RecordOf<Type>> = {
    key: 'attachments',
    renderContent: ({ attachments }) => (
      <AttachmentsPanel owner={owner} attachments={attachments} />
    ),
  };
  const allTabs = [...tabs, attachmentsTab];
  const selectedTab = allTabs.find(({ key }) => key === selectedKey);
  const permittedTabs = allTabs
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
      actionBar={
        primaryAction && (
          <Button
            {...primaryAction}
            label={primaryAction.buttonLabel ?? primaryAction.label}
            isFlexible
          />
        )
      }
      onRefresh={read.refresh}
    >
      {selectedKey === 'details' && <ActionRow actions={tileActions} />}
      {selectedTab?.renderContent(record)}
    </Screen>
  );
}
