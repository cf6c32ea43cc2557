import fc from "fast-check";

export const VIEW = { width: 390, height: 844, bars: 92 };

const whole = (min, max) => fc.integer({ min, max });

export const screenPoints = fc.record({ x: whole(0, VIEW.width), y: whole(0, VIEW.height) });
export const zooms = whole(50, 8000).map((thousandths) => thousandths / 1000);
export const cameras = fc.record({ x: whole(-1e6, 1e6), y: whole(-1e6, 1e6), zoom: zooms });
export const boxesWithin = (reach) =>
  fc.record({ x: whole(-reach, reach), y: whole(-reach, reach), width: whole(96, 600), height: whole(56, 600) });
