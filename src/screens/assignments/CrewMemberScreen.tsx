import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListDetailLayout, type ListSelection } from '../../components/layout/ListDetailLayout';
import { Screen } from '../../components/layout/Screen';
import { ReadFallback } from '../../components/ReadFallback';
import { useCrewAvailability } from '../../hooks/useAssignments';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import type { ScreenProps } from '../../navigation/types';
import { CrewMemberDetail } from './CrewMemberDetail';
import { CrewMemberName } from './CrewMemberName';
import { Workload } from './Workload';

function CrewList({ date, selectedId, onOpen }: ListSelection & { date: string }): ReactElement {
  const { t } = useTranslation();
  const read = useCrewAvailability(date);
  return (
    <Screen title={t('assignments.crew')} onRefresh={read.refresh}>
      {read.data?.map((availability) => (
        <Card
          key={availability.member.id}
          isSelected={availability.member.id === selectedId}
          onPress={() => onOpen(availability.member.id)}
        >
          <CrewMemberName member={availability.member} hasAvatar />
          <Workload availability={availability} />
        </Card>
      )) ?? <ReadFallback read={read} />}
    </Screen>
  );
}

/** One person's work. Opened on a wide window, it has the rest of the crew beside it. */
export function CrewMemberScreen({
  navigation,
  route: { params },
}: ScreenProps<'CrewMember'>): ReactElement {
  const { t } = useTranslation();
  const [date, setDate] = useState(params.date);
  const [hasCrewList] = useState(useBreakpoint() === 'expanded');

  function renderDetail(username: string): ReactElement {
    return <CrewMemberDetail username={username} date={date} onDateChange={setDate} />;
  }

  if (!hasCrewList) return renderDetail(params.username);
  return (
    <ListDetailLayout
      initialSelectedId={params.username}
      renderList={(selection) => <CrewList date={date} {...selection} />}
      renderDetail={renderDetail}
      onNavigate={(username) => navigation.push('CrewMember', { username, date })}
      emptyDetail={{ icon: Users, title: t('assignments.person.selectTitle') }}
    />
  );
}
