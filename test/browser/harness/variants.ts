import type { PhoneSize } from '@dev/preview/phones';

import type { PreviewDriver } from './PreviewDriver';

export interface Variant {
  name: string;
  phoneSize: PhoneSize;
  /** Imperial units, a 12-hour clock and 130% text, which together need the most room. */
  hasLargestText: boolean;
}

/** Applied in this order to one page; the variant with the largest text must be the last. */
export const VARIANTS: Variant[] = [
  { name: '390x844', phoneSize: '390x844', hasLargestText: false },
  { name: '430x932', phoneSize: '430x932', hasLargestText: false },
  { name: '360x640', phoneSize: '360x640', hasLargestText: false },
  { name: '360x640-large', phoneSize: '360x640', hasLargestText: true },
];

export async function applyVariant(preview: PreviewDriver, variant: Variant): Promise<void> {
  await preview.setPhoneSize(variant.phoneSize);
  if (variant.hasLargestText) {
    await preview.controls.setConditions({ hasLargeText: true, is24HourClock: false });
    await preview.controls.updateSettings({ units: 'imperial' });
  }
  await preview.controls.waitForStableLayout();
}
