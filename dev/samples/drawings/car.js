import { defineLinearGradient, drawBackground, repeatShape } from './primitives.js';

const BODY = `M-440 70L-446 10Q-444-30-424-58L-330-70Q-240-150-130-160Q-20-168 50-150Q120-122 200-66
  Q350-52 420-16Q450 4 450 46L444 92L350 98A84 84 0 1 0 190 98H-180A84 84 0 1 0-340 96L-420 90z`;

function drawWheel(x) {
  const spokes = repeatShape(10, (index) => {
    return `<path d="M0-8V-44" stroke="#e3e7ec" stroke-width="7" transform="rotate(${index * 36})"/>`;
  });
  return `<g transform="translate(${x} 78)"><circle r="72" fill="#15171b"/>
    <circle r="48" fill="#30353d" stroke="#c9ced6" stroke-width="6"/>${spokes}<circle r="12" fill="#9aa1ab"/></g>`;
}

export function drawCar() {
  return `${drawBackground(['#6fa8dc', '#fde7c8', '#fde7c8'])}
    ${defineLinearGradient('paint', ['#ef5a4c', '#d2281f', '#841411'])}
    ${defineLinearGradient('glass', ['#1c2a38', '#5d7f99'], { x2: 0.4 })}
    ${defineLinearGradient('road', ['#6c727c', '#2c3037'])}
    <circle cx="900" cy="500" r="90" fill="#fff8e0" filter="url(#blur16)"/>
    <g fill="#fff" opacity="0.7" filter="url(#blur16)"><ellipse cx="280" cy="300" rx="190" ry="34"/><ellipse cx="820" cy="190" rx="150" ry="24"/></g>
    <path d="M0 660L170 530L300 610L470 480L700 650L880 580L1200 700V900H0z" fill="#9db3c9"/>
    <path d="M0 740Q240 640 520 730T1200 700V900H0z" fill="#7a9e8a"/>
    <path d="M0 820Q400 760 760 810T1200 790V900H0z" fill="#55805f"/>
    <rect y="870" width="1200" height="730" fill="url(#road)"/>
    <path d="M0 884H1200" stroke="#e8e6df" stroke-width="6"/>
    <path d="M-60 1190H1200" stroke="#f2cf5b" stroke-width="18" stroke-dasharray="200 130" stroke-linecap="butt"/>
    <g transform="translate(600 830)">
      <ellipse cy="148" rx="460" ry="22" opacity="0.7" filter="url(#blur16)"/>
      <rect x="-360" y="-20" width="730" height="122" fill="#0d0e11"/>
      <path d="${BODY}" fill="url(#paint)"/>
      <path d="M-278-70Q-205-136-125-144Q-20-151 42-135Q100-110 158-62z" fill="url(#glass)" stroke="#20242a" stroke-width="5"/>
      <path d="M-104-145L-116-67" stroke="#15171b" stroke-width="12"/>
      <path d="M-20-140L-56-70H-22L14-138z" fill="#fff" opacity="0.16"/>
      <path d="M-116-64Q-124 20-96 78H150Q172 10 160-58" fill="none" stroke="#6e100d" stroke-width="2.5"/>
      <path d="M-410-40Q0-46 330-30" fill="none" stroke="#ffb0a4" stroke-width="4" opacity="0.7"/>
      <path d="M-168 62H176" stroke="#6e100d" stroke-width="5" opacity="0.5"/>
      <rect x="-92" y="-28" width="46" height="10" rx="5" fill="#7c1410"/>
      <path d="M104-66q0-24 26-22q16 4 16 24z" fill="#a81a14"/>
      <path d="M356-24Q410-12 436 12Q384 12 356-24z" fill="#f4f8ff"/>
      <path d="M-434-38L-376-34L-392-10L-443-8z" fill="#ffb49e"/>
      <path d="M396 56H448L445 78H386z" fill="#15171b"/>
      ${drawWheel(-260)}${drawWheel(270)}
    </g>`;
}
