import Tag from 'lucide-react-native/icons/tag';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';

interface UnknownTagsCardProps {
  tags: string[];
  onRemove?: (tag: string) => void;
}

export function UnknownTagsCard({ tags, onRemove }: UnknownTagsCardProps): ReactElement | null {
  const { t } = useTranslation();
  if (tags.length === 0) return null;
  return (
    <ListCard title={t('audits.unknownTags')}>
      {tags.map((tag) => (
        <ListRow
          key={tag}
          icon={Tag}
          tone="warning"
          title={tag}
          trailing={
            onRemove && (
              <IconButton
                icon={X}
                label={t('audits.removeTag', { tag })}
                onPress={() => onRemove(tag)}
              />
            )
          }
        />
      ))}
    </ListCard>
  );
}
