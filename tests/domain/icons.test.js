import { iconPath } from '@/components/ui/iconPath';
import * as icons from '@/components/ui/icons';

test('every icon is made of outlines that one path can draw', () => {
  const isDrawable = (icon) =>
    !/undefined|NaN/.test(iconPath(icon)) &&
    icon.node.every(([, { fill, rx, ry = rx }]) => !fill && rx === ry);
  expect(Object.values(icons).filter((icon) => !isDrawable(icon))).toEqual([]);
});
