/** Real touch events. Each call lists every finger that is down, as `[x, y]`; a finger's place in the list names it. */
export async function fingers(page) {
  const session = await page.context().newCDPSession(page);
  let down = [];
  const send = (type, points) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: points.flatMap((point, id) => (point ? [{ id, x: point[0], y: point[1] }] : [])),
    });

  return {
    press: (...points) => send("touchStart", (down = points)),
    async move(targets, steps = 8) {
      const from = down;
      for (let step = 1; step <= steps; step++) {
        down = from.map((point, id) => point?.map((value, axis) => value + ((targets[id][axis] - value) * step) / steps));
        await send("touchMove", down);
      }
    },
    /** Lifts one finger, or all of them. */
    async lift(finger) {
      await send("touchEnd", finger === undefined ? [] : down.map((point, id) => id === finger && point));
      down = down.map((point, id) => (finger === undefined || id === finger ? undefined : point));
    },
  };
}

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}
