import { useState, type ReactElement } from 'react';

import type { CodeMatch, MatchType } from '../../domain/scan/codeMatches';
import { useHapticFeedback } from '../../hooks/useHapticFeedback';
import { useUserServices } from '../../hooks/useServices';
import { lookupCode } from '../../services/scan/lookupCode';
import { MatchChooserSheet } from './MatchChooserSheet';
import { NoMatchSheet, type LookupOutcome } from './NoMatchSheet';

/** How the user left the sheet: with a match, with another scan, or with neither. */
interface Answer<Type extends MatchType> {
  match?: CodeMatch<Type>;
  nextCode?: string;
}

interface Prompt<Type extends MatchType> {
  code: string;
  outcome: LookupOutcome<Type>;
  resolve: (answer: Answer<Type>) => void;
}

interface CodeLookup {
  /** A scanner's `onScan`. Resolves to whether `onMatch` was called. */
  handleCode: (code: string) => Promise<boolean>;
  /** Render it on the screen. It is the chooser, or says why nothing was found. */
  sheet: ReactElement | null;
}

/**
 * Resolves scanned codes to one record of `types`, in either mode. `onNoMatch` replaces the sheet
 * for a code that no record has.
 */
export function useCodeLookup<Type extends MatchType>(
  types: readonly Type[],
  onMatch: (match: CodeMatch<Type>) => unknown,
  onNoMatch?: (code: string) => void,
): CodeLookup {
  const services = useUserServices();
  const playFeedback = useHapticFeedback();
  const [prompt, setPrompt] = useState<Prompt<Type> | null>(null);

  async function resolveCode(code: string): Promise<Answer<Type>> {
    const outcome = await lookupCode(services, code, types).catch((error: unknown) => ({ error }));
    const matches = 'matches' in outcome ? outcome.matches : [];
    if (matches.length === 1) return { match: matches[0] };
    if (onNoMatch && 'matches' in outcome && matches.length === 0) {
      onNoMatch(code);
      return {};
    }
    if (matches.length === 0) playFeedback('error');
    return new Promise((resolve) => setPrompt({ code, outcome, resolve }));
  }

  async function handleCode(code: string): Promise<boolean> {
    const { match, nextCode } = await resolveCode(code);
    if (nextCode) return handleCode(nextCode);
    if (match) await onMatch(match);
    return match !== undefined;
  }

  function answerPrompt(answer: Answer<Type>): void {
    setPrompt(null);
    prompt?.resolve(answer);
  }

  function renderSheet({ code, outcome }: Prompt<Type>): ReactElement {
    const sheetProps = {
      code,
      onScan: (nextCode: string) => answerPrompt({ nextCode }),
      onClose: () => answerPrompt({}),
    };
    return 'matches' in outcome && outcome.matches.length > 0 ? (
      <MatchChooserSheet
        {...sheetProps}
        matches={outcome.matches}
        onSelect={(match) => answerPrompt({ match })}
      />
    ) : (
      <NoMatchSheet {...sheetProps} types={types} outcome={outcome} />
    );
  }

  return { handleCode, sheet: prompt && renderSheet(prompt) };
}
