import type { ReactNode } from 'react';
import { View } from 'react-native';

import { avatarColors, createStyles, radii } from '@/theme';
import { getInitials } from '@/utils/names';

import { Text } from './Text';

export interface AvatarProps {
  /** Selects the colour. Pass the member id, so that a player has one colour on every screen. */
  id: string | number;
  name: string;
  size?: number;
}

function getColorIndex(id: string | number): number {
  const checksum = [...String(id)].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return checksum % avatarColors.length;
}

export function Avatar({ id, name, size = 40 }: AvatarProps): ReactNode {
  const styles = useStyles();
  const { background, foreground } = avatarColors[getColorIndex(id)] ?? avatarColors[0];
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: background }]}
    >
      <Text
        weight="semibold"
        allowFontScaling={false}
        style={{ color: foreground, fontSize: size * 0.38, lineHeight: size / 2 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(() => ({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
}));
