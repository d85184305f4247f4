import { compact } from 'es-toolkit/array/compact';
import type { ComponentProps, ReactElement } from 'react';

import { ActionTile } from './ActionTile';
import { Grid } from './layout/Grid';

interface ActionRowProps {
  /** `false` stands for an action that is not available. */
  actions: (ComponentProps<typeof ActionTile> | false)[];
}

/** The available actions, as tiles that share one row. */
export function ActionRow({ actions }: ActionRowProps): ReactElement | null {
  const availableActions = compact(actions);
  if (availableActions.length === 0) return null;
  return (
    <Grid columnCount={availableActions.length}>
      {availableActions.map((action) => (
        <ActionTile key={action.label} {...action} />
      ))}
    </Grid>
  );
}
