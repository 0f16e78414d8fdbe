import { defineLinearGradient, drawBackground, getNoise, repeatShape } from './primitives.js';

const BLACK = '#17110e';
const FOREWING =
  'M10-40C70-170 260-290 400-280C450-270 430-190 390-130C360-80 360-20 320 20C220 40 90 20 10 0z';
const HINDWING = 'M10 0C110 0 240 10 305 40C335 120 290 230 200 270C120 300 50 230 12 90z';
const WING_CELLS = [
  'M40-50C90-130 170-185 240-205L252-150C190-110 110-70 40-42z',
  'M60-38L258-136L345-142L325-98z',
  'M90-34L320-86L312-50z',
  'M40-22L310-38L294-6C210 6 110-2 40-16z',
  'M268-222L318-232L312-206L274-192z',
  'M276-176L330-192L336-166L280-154z',
  'M60 22C140 22 220 34 270 56L274 86L180 66z',
  'M36 28L168 76L172 126L130 132C90 104 56 66 36 28z',
  'M184 80L274 100L262 144L186 122z',
  'M182 136L256 158L228 200L166 142z',
  'M136 146L154 146L216 210L176 234z',
  'M60 84L122 142L162 238L124 230C96 190 74 140 60 84z',
  'M30 56L48 84C62 140 80 188 106 222C66 190 40 130 30 56z',
];
// prettier-ignore
const WING_SPOTS = [
  [350, -254, 10], [384, -252, 8], [358, -222, 11], [402, -226, 6], [390, -196, 7], [362, -184, 8],
  [378, -156, 6], [360, -122, 6], [346, -88, 6], [338, -56, 6], [326, -22, 6], [312, 6, 5],
  [296, 64, 6], [298, 98, 7], [290, 134, 6], [276, 168, 7], [256, 200, 6], [232, 228, 7],
  [202, 250, 6], [170, 260, 7], [138, 254, 6], [108, 238, 5],
];

function drawWings() {
  const cells = WING_CELLS.map(
    (outline) => `<path d="${outline}" fill="url(#wing)" stroke="#ee8018" stroke-width="3"/>`,
  );
  const spots = WING_SPOTS.map(
    ([x, y, radius]) => `<circle cx="${x}" cy="${y}" r="${radius}" fill="#fff8e8"/>`,
  );
  return `<path d="${HINDWING}" fill="${BLACK}"/><path d="${FOREWING}" fill="${BLACK}"/>${cells.join('')}${spots.join('')}
    <path d="M6-96C20-160 44-205 78-232" fill="none" stroke="${BLACK}" stroke-width="5"/>
    <circle cx="80" cy="-234" r="8" fill="${BLACK}"/>`;
}

function drawHighlight(index) {
  const color = ['#cfe88a', '#2c6230', '#8fc45a', '#f3f0a8'][index % 4];
  return `<circle cx="${getNoise(index + 1) * 1200}" cy="${getNoise(index + 40) * 1600}"
    r="${50 + getNoise(index + 90) * 110}" fill="${color}" opacity="0.45"/>`;
}

function drawFlower(x, y, scale) {
  const petals = repeatShape(14, (index) => {
    return `<ellipse cy="-108" rx="25" ry="76" fill="url(#petal)" transform="rotate(${(index * 360) / 14})"/>`;
  });
  const seeds = repeatShape(60, (index) => {
    return `<circle cx="${Math.sqrt(index) * 6.4}" r="3.6" fill="#b36b12" transform="rotate(${index * 137.5})"/>`;
  });
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <path d="M0 0Q-30 400 20 900" fill="none" stroke="#3d7a34" stroke-width="16"/>
    ${petals}<circle r="56" fill="#f5b82e"/>${seeds}</g>`;
}

export function drawButterfly() {
  return `${drawBackground(['#9cc867', '#2a5e32'])}
    ${defineLinearGradient('wing', ['#e4640c', '#fca326'], { x2: 1, y2: 0 })}
    ${defineLinearGradient('petal', ['#f6d3f0', '#b45cc0'])}
    <g filter="url(#blur16)">${repeatShape(40, drawHighlight)}${drawFlower(1010, 300, 0.7)}${drawFlower(170, 380, 0.55)}</g>
    <g filter="url(#blur4)">${drawFlower(210, 1330, 0.85)}${drawFlower(1020, 1400, 0.75)}</g>
    ${drawFlower(636, 1070, 1.3)}
    <g transform="translate(600 815) rotate(-8) scale(0.9)">
      ${drawWings()}<g transform="scale(-1 1)">${drawWings()}</g>
      <g fill="${BLACK}"><ellipse cy="85" rx="17" ry="100"/><ellipse cy="-25" rx="25" ry="55"/><circle cy="-88" r="21"/></g>
      <path d="M-9-92h0M9-92h0M-11-56h0M11-56h0M0-36h0" stroke="#fff8e8" stroke-width="7"/>
    </g>`;
}
