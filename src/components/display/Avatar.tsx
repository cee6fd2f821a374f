import type { ReactNode } from 'react';
import { View } from 'react-native';

import { avatarColors, createStyles, radii } from '@/theme';
import { getInitials } from '@/utils/names';

import { Text } from './Text';

export interface AvatarProps {
  /** Also selects the colour. Unlike a member id, it is the same in every group and in Settings. */
  name: string;
  size?: number;
}

function getColorIndex(name: string): number {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return checksum % avatarColors.length;
}

export function Avatar({ name, size = 40 }: AvatarProps): ReactNode {
  const styles = useStyles();
  const { background, foreground } = avatarColors[getColorIndex(name)] ?? avatarColors[0];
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
