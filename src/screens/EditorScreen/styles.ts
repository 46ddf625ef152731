import { defineStyles } from '@/theme/defineStyles';
import { OPACITIES, SIZES, SPACING } from '@/theme/metrics';

const ITEM_GAP = 10;

export const useEditorStyles = defineStyles((colors) => ({
  listSection: { gap: ITEM_GAP, paddingBottom: ITEM_GAP },
  itemEnd: { marginBottom: ITEM_GAP },
  groupBorder: { borderColor: colors.accent },
  dimmed: { opacity: OPACITIES.disabled },
  rowControls: { marginRight: -SPACING.md },
  groupTab: {
    maxWidth: '100%',
    alignSelf: 'stretch',
    marginLeft: -SPACING.lg,
    paddingRight: SPACING.xs,
  },
  groupControls: { marginLeft: 'auto', paddingVertical: SPACING.sm },
  groupDetails: { paddingBottom: SPACING.sm },
  addStepRow: { gap: SPACING.md, minHeight: SIZES.control },
}));
