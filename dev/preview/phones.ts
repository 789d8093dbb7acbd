export interface Phone {
  width: number;
  height: number;
  /** Safe-area insets in points. */
  insetTop: number;
  insetBottom: number;
  hasIsland: boolean;
}

export const PHONE_SIZES = ['360x640', '390x844', '430x932'] as const;
export type PhoneSize = (typeof PHONE_SIZES)[number];

/** A small Android phone with gesture navigation, and two iPhones. */
export const PHONES: Record<PhoneSize, Phone> = {
  '360x640': { width: 360, height: 640, insetTop: 24, insetBottom: 24, hasIsland: false },
  '390x844': { width: 390, height: 844, insetTop: 54, insetBottom: 34, hasIsland: true },
  '430x932': { width: 430, height: 932, insetTop: 59, insetBottom: 34, hasIsland: true },
};
