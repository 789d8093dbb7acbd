import { computeCameraPadding } from './cameraPadding';

const LAYOUT = {
  screenHeight: 844,
  headerHeight: 60,
  areaHeight: 400,
  railWidth: 64,
  hasScaleBar: true,
  isTopLeftNarrow: false,
};

it('keeps the camera clear of the sheet, the rail and the corner controls', () => {
  expect(computeCameraPadding(LAYOUT)).toEqual({ top: 144, right: 92, bottom: 448, left: 28 });
});

it('leaves the camera 88 points of height in a short area', () => {
  const { top, bottom } = computeCameraPadding({ ...LAYOUT, areaHeight: 128 });

  expect(LAYOUT.screenHeight - top - bottom).toBe(88);
});

it('fits beside a narrow top-left control in a short area', () => {
  const padding = computeCameraPadding({ ...LAYOUT, areaHeight: 250, isTopLeftNarrow: true });

  expect(padding).toMatchObject({ top: 88, left: 92 });
});
