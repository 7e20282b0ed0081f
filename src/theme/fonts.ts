/** One family per weight: `fontWeight` cannot select among files loaded at run time. */
export const FONT_FAMILIES = {
  regular: 'BricolageGrotesque-Regular',
  semibold: 'BricolageGrotesque-SemiBold',
  bold: 'BricolageGrotesque-Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;
