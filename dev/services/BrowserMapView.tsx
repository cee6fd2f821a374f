import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import type { MapViewProps } from '@/services/map';
import { useTheme } from '@/theme';

const palettes = {
  light: { land: '#eeece6', park: '#c9e7c2', water: '#a9d5f2', street: '#fff', road: '#fbdf94' },
  dark: { land: '#232b2e', park: '#1f3d2c', water: '#17344f', street: '#39444a', road: '#62604b' },
};

const streets = [
  'M-260-128H260M-260-78H260M-260-34H-60M70-34H260M-260 38H260M-260 124H260',
  'M-204-260V260M-156-260V38M-108-128V124M-60-260V260M10-260V-78M4 38V260',
  'M70-260V260M118-128V38M166-260V260M212-78V124M-156 2H-60M118 4H260',
].join('');

/** Draws an invented street map. The coordinates set its rotation, so that venues differ. */
export function BrowserMapView({ latitude, longitude }: MapViewProps): ReactNode {
  const palette = palettes[useTheme().scheme];
  const rotationDegrees = ((Math.abs(latitude + longitude) * 1000) % 50) - 25;
  return (
    <Svg width="100%" height="100%" viewBox="-190 -80 380 150" preserveAspectRatio="xMidYMid slice">
      <G transform={`rotate(${rotationDegrees})`} fill="none">
        <Rect x={-260} y={-260} width={520} height={520} fill={palette.land} />
        <Path d="M-60-78H70V38H-60ZM166-34H212V4H166Z" fill={palette.park} />
        <Path
          d="M-260 10C-170 20-150 80-50 74S120 50 260 110"
          stroke={palette.water}
          strokeWidth={26}
        />
        <Path d={streets} stroke={palette.street} strokeWidth={5} />
        <Path d="M-60-50Q-10-40 10-10T70 20" stroke={palette.street} strokeWidth={1.5} />
        <Path
          d="M40-260C120-120 84-40 98 38S130 160 110 260"
          stroke={palette.road}
          strokeWidth={9}
        />
      </G>
      <Ellipse rx={7} ry={2.5} fill="#0003" />
      <Path d="M0 0C-4-9-13-14-13-24a13 13 0 0 1 26 0C13-14 4-9 0 0Z" fill="#e5392f" />
      <Circle cy={-24} r={4.5} fill="#fff" />
    </Svg>
  );
}
