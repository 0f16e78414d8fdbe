import { defineLinearGradient, drawBackground } from './primitives.js';

function drawEarCup() {
  return `<path d="M246-70Q254-10 240 50" fill="none" stroke="url(#steel)" stroke-width="20"/>
    <g transform="translate(200 150) rotate(11)">
      <rect x="-92" y="-140" width="96" height="280" rx="48" fill="url(#cushion)"/>
      <path d="M-10-128C60-128 92-80 92 0S60 128-10 128z" fill="url(#shell)"/>
      <rect x="-16" y="-130" width="13" height="260" rx="6" fill="url(#steel)"/>
      <path d="M30-100Q68-76 72-20" fill="none" stroke="#fff" stroke-width="8" opacity="0.25"/>
      <path d="M-66-96Q-76 0-66 96" fill="none" stroke="#fff" stroke-width="5" opacity="0.1"/>
    </g>`;
}

export function drawHeadphones() {
  return `${drawBackground(['#fbe3cf', '#eeb48f'])}
    ${defineLinearGradient('shell', ['#3f7f8c', '#173f4a'], { x2: 0.6 })}
    ${defineLinearGradient('cushion', ['#14181d', '#39414b', '#1b2026'], { x2: 1, y2: 0 })}
    ${defineLinearGradient('steel', ['#f7e3c2', '#b98f55', '#ecd0a0'])}
    ${defineLinearGradient('pedestal', ['#e5a57e', '#fbe0cb', '#d9946b'], { x2: 1, y2: 0 })}
    <circle cx="600" cy="760" r="450" fill="#fff4e8" opacity="0.65"/>
    <rect x="190" y="1140" width="820" height="460" fill="url(#pedestal)"/>
    <ellipse cx="600" cy="1140" rx="410" ry="84" fill="#fff1e3"/>
    <ellipse cx="600" cy="1135" rx="280" ry="28" fill="#7a4425" opacity="0.45" filter="url(#blur16)"/>
    <g transform="translate(600 800)">
      <path d="M-196-150C-140-290 140-290 196-150" fill="none" stroke="#22282f" stroke-width="46"/>
      <path d="M-246-60C-240-360 240-360 246-60" fill="none" stroke="url(#shell)" stroke-width="46"/>
      <path d="M-200-204C-130-304 40-316 130-268" fill="none" stroke="#fff" stroke-width="7" opacity="0.28"/>
      ${drawEarCup()}<g transform="scale(-1 1)">${drawEarCup()}</g>
    </g>`;
}
