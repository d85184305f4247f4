import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { ListEdge } from '../../hooks/usePagedList';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Row } from '../layout/Flex';

/** The state of one end of a paged list: loading, failed, or waiting to load. */
export function PageLoader({ edge }: { edge: ListEdge }): ReactElement | null {
  const { t } = useTranslation();
  if (!edge.hasMore) return null;
  if (!edge.hasFailed) {
    return (
      <Button
        variant="text"
        label={t(edge.isLoading ? 'common.loading' : 'common.list.loadMore')}
        isLoading={edge.isLoading}
        onPress={edge.loadPage}
      />
    );
  }
  return (
    <Card tone="warning" style={styles.failure}>
      <Row justify="space-between">
        <AppText role="alert" variant="control">
          {t('common.list.pageFailed')}
        </AppText>
        <Button variant="text" label={t('common.tryAgain')} onPress={edge.loadPage} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  failure: { paddingVertical: spacing.xs, paddingRight: spacing.xs },
});
