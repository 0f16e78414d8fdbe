export const RADII = { card: 24, group: 20, button: 16, control: 14, badge: 8, pill: 999 };

export const SPACING = { xs: 4, sm: 8, md: 12, screen: 16, card: 20, lg: 24 };

export const SIZES = { touchTarget: 44, button: 52, row: 56, tallRow: 64, chip: 36 };

export const DURATIONS_MS = { fast: 150, normal: 220, doubleTap: 300, toast: 3500 };

export const OPACITIES = { pressed: 0.65, disabled: 0.4 };
