import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, toneColors, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'success', size = 40 }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = toneColors[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: size * 0.28,
        backgroundColor: colors[background],
      }}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}
