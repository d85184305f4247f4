import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column } from './layout/Flex';

interface StateViewProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  /** What the user can do next. */
  advice?: string;
  action?: ComponentProps<typeof Button>;
}

/** An empty, error or finished state, centered in the available space. */
export function StateView({
  icon,
  tone = 'accent',
  title,
  advice,
  action,
}: StateViewProps): ReactElement {
  const tint = { backgroundColor: useTheme().colors[`${tone}Tint`] };
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      <View style={styles.illustration}>
        <View style={[styles.halo, tint]} />
        <View style={[styles.disc, tint]} />
        <Icon icon={icon} color={tone} size={44} />
      </View>
      <Column gap="sm" style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {advice ? (
          <AppText color="muted" align="center">
            {advice}
          </AppText>
        ) : null}
      </Column>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: 64,
  },
  illustration: { width: 128, height: 128, alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', width: 128, height: 128, borderRadius: radius.pill, opacity: 0.45 },
  disc: { position: 'absolute', width: 104, height: 104, borderRadius: radius.pill },
  text: { maxWidth: 340 },
  action: { minWidth: 160, marginTop: spacing.sm },
});
