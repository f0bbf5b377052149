import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { card: 12, sheet: 20, pill: 999 } as const;

export const TOUCH_TARGET_SIZE = 48;

export const shadows = {
  chip: '0 1px 4px rgba(4, 20, 19, 0.22)',
  floating: '0 2px 8px rgba(4, 20, 19, 0.22)',
  sheet: '0 -2px 16px rgba(4, 20, 19, 0.16)',
} as const;

/** The file name, which Android uses, equals the PostScript name, which iOS uses. */
export const TITLE_FONT_FAMILY = 'Comfortaa-Bold';

export const textVariants = {
  display: { fontFamily: TITLE_FONT_FAMILY, fontSize: 38, lineHeight: 48 },
  title: { fontFamily: TITLE_FONT_FAMILY, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: TITLE_FONT_FAMILY, fontSize: 21, lineHeight: 28 },
  subheading: { fontFamily: TITLE_FONT_FAMILY, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: TITLE_FONT_FAMILY, fontSize: 16, lineHeight: 22 },
  figure: { fontSize: 21, lineHeight: 28, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20 },
  detailStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
