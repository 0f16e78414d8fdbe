import {
  defineLinearGradient,
  defineRadialGradient,
  drawDesk,
  getNoise,
  repeatShape,
} from './primitives.js';

function drawNoodle(index) {
  const radius = 40 + (index % 13) * 17;
  const centerX = -40 + getNoise(index) * 70;
  const centerY = 10 + getNoise(index + 50) * 70;
  const outline = `M${-radius} 0q${radius * 0.1} ${-radius * 0.9} ${radius} ${-radius * 0.85}t${radius} ${radius * 0.85}`;
  return `<g fill="none" transform="translate(${centerX} ${centerY}) rotate(${Math.floor(index / 13) * 115 + getNoise(index + 9) * 24})">
    <path d="${outline}" stroke="#b9772a" stroke-width="17"/><path d="${outline}" stroke="#f6d788" stroke-width="12"/></g>`;
}

function drawEgg(transform) {
  return `<g transform="${transform}"><ellipse cx="5" cy="9" rx="68" ry="88" opacity="0.35" filter="url(#blur4)"/>
    <ellipse rx="66" ry="86" fill="#fffaf0" stroke="#d9ad72" stroke-width="5"/>
    <circle cy="12" r="42" fill="url(#yolk)"/><ellipse cx="-13" cy="-2" rx="11" ry="6" fill="#fff" opacity="0.55"/></g>`;
}

function drawPork(transform) {
  return `<g transform="${transform}"><ellipse cx="6" cy="9" rx="104" ry="88" opacity="0.35" filter="url(#blur4)"/>
    <ellipse rx="100" ry="84" fill="url(#pork)" stroke="#7c3c1b" stroke-width="10"/>
    <path d="M-72 14C-76-66 68-76 70-2S-38 66-38 8S32-36 28 6" fill="none" stroke="#fbe8d2" stroke-width="11" opacity="0.85"/></g>`;
}

function drawScallion(index) {
  const angle = getNoise(index + 3) * 2 * Math.PI;
  const distance = Math.sqrt(getNoise(index + 70)) * (index < 34 ? 72 : 270);
  const color = ['#4f9a2f', '#7cc043', '#b6dc7a'][index % 3];
  return `<ellipse rx="12" ry="9" fill="#e6f3c466" stroke="${color}" stroke-width="6"
    transform="translate(${Math.cos(angle) * distance} ${Math.sin(angle) * distance}) rotate(${index * 47})"/>`;
}

function drawBambooShoot(index) {
  return `<rect x="-20" y="-62" width="38" height="124" rx="7" fill="#dba552" stroke="#a8732a" stroke-width="4"
    transform="translate(${-120 + index * 34} ${200 + index * 8}) rotate(${28 - index * 12})"/>`;
}

export function drawRamen() {
  const chopsticks = '<path d="M0 0l22 0l-5 900l-10 0zM46 0l22 0l-22 900l-10 0z"';
  return `${drawDesk()}
    ${defineRadialGradient('broth', ['#dc9c42', '#c9822e', '#8f4e17'])}
    ${defineRadialGradient('yolk', ['#f07c0c', '#fb9d1c', '#ffc94d'])}
    ${defineRadialGradient('pork', ['#eec0a0', '#e0a47e', '#c27d52'])}
    ${defineLinearGradient('glaze', ['#35507e', '#15233f'], { x2: 1 })}
    ${defineLinearGradient('porcelain', ['#cfc6b4', '#fffdf6'], { x2: 1 })}
    <g transform="translate(600 800)">
      <g transform="rotate(-9)"><rect x="-470" y="-500" width="900" height="1010" rx="14" fill="#e6dcc8"/>
        <path d="M-470-450H430M-470-430H430M-470 440H430M-470 460H430" stroke="#b5523b" stroke-width="7" stroke-linecap="butt"/></g>
      <circle cx="26" cy="40" r="400" opacity="0.55" filter="url(#blur16)"/>
      <circle r="400" fill="url(#glaze)"/><circle r="376" fill="url(#porcelain)"/>
      <circle r="354" fill="none" stroke="#b5382b" stroke-width="9" stroke-dasharray="26 16" stroke-linecap="butt"/>
      <circle r="330" fill="url(#broth)"/>
      ${repeatShape(60, (index) => `<circle cx="${250 + getNoise(index) * 66}" r="${3 + getNoise(index + 5) * 8}" fill="#f7cf78" opacity="0.45" transform="rotate(${index * 53})"/>`)}
      ${repeatShape(39, drawNoodle)}
      <rect x="40" y="-370" width="150" height="220" rx="5" fill="#26382a" transform="rotate(4)"/>
      <rect x="20" y="-372" width="150" height="220" rx="5" fill="#1a291e" transform="rotate(24)"/>
      ${drawPork('translate(-105 -185) rotate(-20)')}${drawPork('translate(-180 -95) rotate(-50)')}${drawPork('translate(-205 20) rotate(-85)')}
      ${repeatShape(4, drawBambooShoot)}
      ${drawEgg('translate(215 10) rotate(60)')}${drawEgg('translate(145 160) rotate(115)')}
      <g transform="translate(120 -125)"><circle r="52" fill="#fff" stroke="#fff" stroke-width="18" stroke-dasharray="1 22"/>
        <path d="M0 0a8 8 0 0 1 14 6a17 17 0 0 1-32-4a26 26 0 0 1 50-8a35 35 0 0 1-44 40" fill="none" stroke="#ee6f96" stroke-width="8"/></g>
      ${repeatShape(46, drawScallion)}
      <g transform="translate(470 -400) rotate(9)">${chopsticks} transform="translate(12 14)" opacity="0.5" filter="url(#blur4)"/>${chopsticks} fill="#b5382b"/></g>
    </g>`;
}
