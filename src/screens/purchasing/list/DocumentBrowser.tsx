import Plus from 'lucide-react-native/icons/plus';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '../../../components/forms/SearchField';
import { IconButton } from '../../../components/IconButton';
import { ListDetailLayout } from '../../../components/layout/ListDetailLayout';
import { Screen } from '../../../components/layout/Screen';
import { ListToolbar } from '../../../components/lists/ListToolbar';
import { PagedList } from '../../../components/lists/PagedList';
import type { StateView } from '../../../components/StateView';
import type { DocumentFilter } from '../../../domain/purchasing/listQuery';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDocumentList } from '../../../hooks/useDocumentList';
import { useHasGrant } from '../../../hooks/useProfile';
import type { RootParamList } from '../../../navigation/types';
import { DocumentDetail } from '../detail/DocumentDetailScreen';
import { DOCUMENT_ICONS } from '../documentIcons';
import { DocumentCard } from './DocumentCard';
import { DocumentFilterChips } from './DocumentFilterChips';

/** A searchable list of requisitions or purchase orders, beside the open one on a wide window. */
export function DocumentBrowser({
  type,
  initialFilter,
}: RootParamList['FilteredPurchasing']): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState(initialFilter);
  const list = useDocumentList(type, filter);
  const canCreate = useHasGrant('requisitions.create') && type === 'requisition';
  const title = t(`purchasing.${type}.title`);
  const icon = DOCUMENT_ICONS[type];
  const createAction = {
    icon: Plus,
    label: t('purchasing.form.newTitle'),
    onPress: () => navigation.navigate('RequisitionForm', {}),
  };

  function changeFilter(changes: DocumentFilter): void {
    setFilter((current) => ({ ...current, ...changes }));
  }

  function getEmptyAdvice(): Pick<ComponentProps<typeof StateView>, 'advice' | 'action'> {
    if (!filter.status) {
      return {
        advice: t(`purchasing.${type}.emptyAdvice`),
        action: canCreate ? createAction : undefined,
      };
    }
    return {
      advice: t('purchasing.list.filteredAdvice'),
      action: {
        variant: 'outline',
        label: t('purchasing.list.showAll'),
        onPress: () => changeFilter({ status: undefined, mine: false }),
      },
    };
  }

  return (
    <ListDetailLayout
      renderList={({ selectedId, onOpen }) => (
        <Screen
          title={title}
          layout="fill"
          headerActions={canCreate && <IconButton variant="header" {...createAction} />}
        >
          <ListToolbar>
            <SearchField
              placeholder={t(`purchasing.${type}.search`)}
              onSearch={(search) => changeFilter({ search })}
            />
            <DocumentFilterChips type={type} filter={filter} onChange={changeFilter} />
          </ListToolbar>
          <PagedList
            accessibilityLabel={title}
            list={list}
            filter={filter}
            renderRow={(document) => (
              <DocumentCard
                type={type}
                document={document}
                isSelected={document.id === selectedId}
                onPress={() => onOpen(document.id)}
              />
            )}
            emptyState={{ icon, title: t(`purchasing.${type}.emptyTitle`), ...getEmptyAdvice() }}
          />
        </Screen>
      )}
      renderDetail={(id) => <DocumentDetail type={type} id={id} />}
      onNavigate={(id) => navigation.navigate('PurchasingDetail', { type, id })}
      emptyDetail={{
        icon,
        title: t(`purchasing.${type}.selectTitle`),
        advice: t('purchasing.list.selectAdvice'),
      }}
    />
  );
}
