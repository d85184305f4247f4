import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { pauseTimer, startTimer } from '../../../domain/workOrders/laborTimers';
import { useElapsedTime, useLaborTimer } from '../../../hooks/useLaborTimer';

/** The narrowest window, at the default text size, where two labelled buttons fit with a third. */
const TWO_LABEL_MIN_WIDTH = 375;

/** Starts, pauses or resumes the timer from the action bar. */
export function TimerButton({ woId }: { woId: string }): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { timer, updateTimer } = useLaborTimer(woId);
  const elapsedTime = useElapsedTime(timer);
  const action = timer?.resumedAt
    ? { icon: Pause, label: t('workOrders.timer.pause'), onPress: () => updateTimer(pauseTimer) }
    : {
        icon: Play,
        label: t(timer ? 'workOrders.timer.resume' : 'workOrders.timer.start'),
        onPress: () => updateTimer(startTimer),
      };

  if (width / fontScale < TWO_LABEL_MIN_WIDTH) return <IconButton variant="outline" {...action} />;
  return (
    <View style={styles.container}>
      <Button
        variant="outline"
        {...action}
        label={timer ? elapsedTime : t('workOrders.timer.title')}
        accessibilityLabel={action.label}
      />
    </View>
  );
}

// The digits differ in width. A minimum keeps the neighboring buttons from moving every second.
const styles = StyleSheet.create({ container: { minWidth: 124 } });
