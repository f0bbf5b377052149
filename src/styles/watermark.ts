/** Lengths are percentages of the photo's shorter side. */
export const watermarkStyle = {
  /** Opaque enough for a text contrast above 4.5 on a white photo. */
  backgroundColor: 'rgba(4, 20, 19, 0.72)',
  nameColor: '#FFFFFF',
  captionColor: '#D9F8F4',
  margin: 3.5,
  padding: 2.8,
  cornerRadius: 3.2,
  markHeight: 10,
  markOutlineWidth: 0.7,
  /** The first size at which the name fits in two lines is used. */
  nameFontSizes: [4.4, 3.7, 3.1],
  captionFontSize: 3,
  lineHeightRatio: 1.35,
} as const;
