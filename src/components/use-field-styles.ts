import { createThemedStyles } from '../theme/themed-styles';
import { radii, sizes, spacing } from '../theme/tokens';
import { textVariants } from '../theme/typography';

/** The frame, states and text that every input shares. */
export const useFieldStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  frame: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.inputBackground,
  },
  focused: { borderColor: colors.accentText, boxShadow: `0 0 0 3px ${colors.accentBorder}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 3px ${colors.errorBorder}` },
  // No lineHeight: on iOS it moves the text of a single-line input off center.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    fontFamily: textVariants.callout.fontFamily,
    fontSize: textVariants.callout.fontSize,
    color: colors.textPrimary,
  },
}));
