// These run on the UI thread while bars animate, hence 'worklet'.

const CORNER = 2;
const STRIPE_PITCH = 5;
const STRIPE = 2;
const DOT = 1.25;

function outline(shape, left, right, base, tip) {
  'worklet';
  if (shape === 'block') return `M${left} ${base}V${tip}H${right}V${base}z`;
  if (shape === 'dot') {
    const half = `a${DOT} ${DOT} 0 1 0`;
    return `M${(left + right) / 2 - DOT} ${base - 4}${half} ${2 * DOT} 0${half} ${-2 * DOT} 0`;
  }
  if (shape === 'stripes') {
    let stripes = '';
    for (
      let y = Math.min(base, tip) + STRIPE_PITCH - STRIPE;
      y < Math.max(base, tip) - STRIPE;
      y += STRIPE_PITCH
    ) {
      stripes += `M${left} ${y}H${right}v${STRIPE}H${left}z`;
    }
    return stripes;
  }
  const corner = Math.min(CORNER, Math.abs(base - tip), (right - left) / 2);
  const shoulder = tip + Math.sign(base - tip) * corner;
  return (
    `M${left} ${base}V${shoulder}Q${left} ${tip} ${left + corner} ${tip}` +
    `H${right - corner}Q${right} ${tip} ${right} ${shoulder}V${base}`
  );
}

/** One path for all of a layer's boxes, `progress` of the way from the `from` boxes. */
export function pathOf(shape, boxes, from, progress) {
  'worklet';
  let path = 'M0 0';
  for (let index = 0; index < boxes.length; index++) {
    const [left, right, base, tip] = boxes[index].map((end, side) => {
      const start = from ? from[index][side] : end;
      return Math.round((start + (end - start) * (progress ?? 1)) * 4) / 4;
    });
    if (base !== tip) path += outline(shape, left, right, base, tip);
  }
  return path;
}

export const isDrawn = ({ boxes }) => boxes.some(([, , base, tip]) => base !== tip);
