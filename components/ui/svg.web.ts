// A browser draws these itself.
export const Circle = 'circle';
export const Defs = 'defs';
export const Line = 'line';
export const LinearGradient = 'linearGradient';
export const Path = 'path';
export const Rect = 'rect';
export const Stop = 'stop';
export const Svg = 'svg';
export const SvgText = 'text';
