import type { Glyph } from './icons';

type Attributes = Partial<Record<string, string>>;

function roundedBox(x: number, y: number, width: number, height: number, radius: number): string {
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  const corner = (dx: number, dy: number): string =>
    `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  return `M${x + radius} ${y}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}Z`;
}

const PATHS: Record<string, (attributes: Attributes) => string> = {
  // A path may begin with a relative move, which must not start from the end of the shape before it.
  path: ({ d }) => `M0 0${d}`,
  line: ({ x1, y1, x2, y2 }) => `M${x1} ${y1}L${x2} ${y2}`,
  rect: ({ x = 0, y = 0, width = 0, height = 0, rx = 0 }) => roundedBox(+x, +y, +width, +height, +rx),
  circle: ({ cx = 0, cy = 0, r = 0 }) => roundedBox(+cx - +r, +cy - +r, 2 * +r, 2 * +r, +r),
};

/** All of an icon's shapes as one path, since each shape would otherwise be a native view. */
export const iconPath = ({ node }: Glyph): string =>
  node.map(([shape, attributes]) => PATHS[shape]?.(attributes as Attributes)).join('');
