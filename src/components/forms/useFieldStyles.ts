import { fonts, radius, sizes, spacing, typography } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';

/** The box and text styles that all input fields share. */
export const useFieldStyles = createStyles(({ colors }) => ({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  focused: { paddingHorizontal: spacing.lg - 1, borderWidth: 2, borderColor: colors.accent },
  invalid: { paddingHorizontal: spacing.lg - 1, borderWidth: 2, borderColor: colors.danger },
  // No `lineHeight`: iOS misplaces the text of a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
    includeFontPadding: false,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  trailingButtons: { flexDirection: 'row', marginRight: -spacing.md },
}));
