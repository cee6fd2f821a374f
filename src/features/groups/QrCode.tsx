import { create as createQrCode } from 'qrcode';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

interface QrCodeProps {
  value: string;
  size: number;
  color: string;
}

/** Draws the dark modules only. The parent provides the light background and the quiet zone. */
export function QrCode({ value, size, color }: QrCodeProps): ReactNode {
  const { data: modules, size: columnCount } = createQrCode(value).modules;
  const squares = Array.from(modules, (isDark, index) =>
    isDark ? `M${index % columnCount} ${Math.floor(index / columnCount)}h1v1h-1z` : '',
  );
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${columnCount} ${columnCount}`}>
      <Path d={squares.join('')} fill={color} />
    </Svg>
  );
}
