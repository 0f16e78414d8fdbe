// A homography is a row-major 3x3 matrix in a flat array, which is also Skia's layout.

/** Maps the unit square to `corners` (Heckbert, "Fundamentals of Texture Mapping", 1989). */
export function createUnitSquareHomography([topLeft, topRight, bottomRight, bottomLeft]) {
  const skewX = topLeft.x - topRight.x + bottomRight.x - bottomLeft.x;
  const skewY = topLeft.y - topRight.y + bottomRight.y - bottomLeft.y;
  const right = { x: topRight.x - bottomRight.x, y: topRight.y - bottomRight.y };
  const bottom = { x: bottomLeft.x - bottomRight.x, y: bottomLeft.y - bottomRight.y };
  const determinant = right.x * bottom.y - right.y * bottom.x;
  const perspectiveX = (skewX * bottom.y - skewY * bottom.x) / determinant;
  const perspectiveY = (right.x * skewY - right.y * skewX) / determinant;

  return [
    topRight.x * (1 + perspectiveX) - topLeft.x,
    bottomLeft.x * (1 + perspectiveY) - topLeft.x,
    topLeft.x,
    topRight.y * (1 + perspectiveX) - topLeft.y,
    bottomLeft.y * (1 + perspectiveY) - topLeft.y,
    topLeft.y,
    perspectiveX,
    perspectiveY,
    1,
  ];
}

export function invertHomography([a, b, c, d, e, f, g, h, i]) {
  const adjugate = [
    [e * i - f * h, c * h - b * i, b * f - c * e],
    [f * g - d * i, a * i - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ].flat();
  const determinant = a * adjugate[0] + b * adjugate[3] + c * adjugate[6];
  return adjugate.map((value) => value / determinant);
}
