import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Column, Row } from '../../components/layout/Flex';
import type { CrewMember } from '../../domain/assignments/availability';

interface CrewMemberNameProps {
  member: CrewMember;
  hasAvatar: boolean;
}

export function CrewMemberName({
  member: { displayName, craft },
  hasAvatar,
}: CrewMemberNameProps): ReactElement {
  return (
    <Row>
      {hasAvatar && <Avatar name={displayName} size={36} />}
      <Column gap="none" isFlexible>
        <AppText variant="control" numberOfLines={2}>
          {displayName}
        </AppText>
        {craft !== null && (
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {craft}
          </AppText>
        )}
      </Column>
    </Row>
  );
}
