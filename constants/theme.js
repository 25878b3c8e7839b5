export const colors = {
  primary: '#2563EB',
  primaryTint: '#EFF6FF',
  primaryGradientEnd: '#0369A1',
  screen: '#F8FAFC',
  card: '#FFFFFF',
  border: '#E2E8F0',
  strongBorder: '#CBD5E1',
  divider: '#F1F5F9',
  text: '#1E293B',
  secondaryText: '#64748B',
  secondaryTextOnGrey: '#475569',
  inverseText: '#FFFFFF',
  errorText: '#B91C1C',
  backdrop: 'rgba(15, 23, 42, 0.45)',
};

export const tones = {
  success: { background: '#DCFCE7', text: '#166534', accent: '#059669' },
  info: { background: '#DBEAFE', text: '#1E40AF', accent: '#2563EB' },
  warning: { background: '#FEF3C7', text: '#92400E', accent: '#D97706' },
  danger: { background: '#FEE2E2', text: '#991B1B', accent: '#DC2626' },
  neutral: { background: '#F1F5F9', text: '#475569', accent: '#94A3B8' },
  brand: { background: colors.primaryTint, text: colors.primary, accent: colors.primary },
  inverse: { background: colors.text, text: colors.inverseText, accent: colors.inverseText },
};

// Android selects a weight by family name, so no style sets fontWeight.
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
};

export const typography = {
  hero: { fontFamily: fonts.extraBold, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  screenTitle: { fontFamily: fonts.extraBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  detailTitle: { fontFamily: fonts.extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  cardTitle: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  rowTitle: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  input: { fontFamily: fonts.regular, fontSize: 16 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18, color: colors.secondaryText },
  strongCaption: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  tiny: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14 },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { badge: 8, control: 12, tile: 16, card: 20, sheet: 24, round: 999 };

export const sizes = { control: 52, touchTarget: 44 };

// Text inside a shape of fixed size, such as the probability ring, scales less than other text.
export const fontScaleLimits = { text: 2, title: 1.4, fixedShape: 1.15 };

export const shadows = {
  card: '0 1px 3px rgba(15, 23, 42, 0.05)',
  control: '0 1px 3px rgba(15, 23, 42, 0.14)',
  floating: '0 4px 20px rgba(15, 23, 42, 0.14)',
};
