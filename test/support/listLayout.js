// The test renderer has no layout. These measurements replace FlashList's, so that it virtualizes as on a phone.
const VIEWPORT = { x: 0, y: 0, width: 390, height: 844 };

export const ROW_HEIGHT = 150;

export const listMeasurements = {
  measureParentSize: () => VIEWPORT,
  measureFirstChildLayout: () => VIEWPORT,
  measureItemLayout: () => ({ ...VIEWPORT, height: ROW_HEIGHT }),
};
