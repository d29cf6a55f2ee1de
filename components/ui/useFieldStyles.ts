import { RADII } from '@/constants/radii';
import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/contexts/ThemeContext';

/** Shared by the search field and the button that imitates it. */
export const useFieldStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.control,
    paddingLeft: SPACING.rowPadding,
    borderRadius: RADII.control,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  input: { flex: 1, alignSelf: 'stretch', minWidth: 0 },
  placeholder: { flex: 1, marginRight: SPACING.sm },
}));
