import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { theme, type Tone } from '../../constants/theme';
import { useColors } from '../../hooks';
import { Typography } from './Typography';

const AVATAR_TONES: Tone[] = ['primary', 'info', 'warning', 'success'];

interface InitialsAvatarProps {
  name: string;
  size?: number;
}

function getInitials(name: string): string {
  // Two Devanagari letters read as a word, so only a Latin name gets two initials.
  const initialCount = /[\u0900-\u097f]/.test(name) ? 1 : 2;
  const words = name.trim().split(/\s+/).slice(0, initialCount);
  return words
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}

function getAvatarTone(name: string): Tone {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'primary';
}

export function InitialsAvatar({ name, size = 40 }: InitialsAvatarProps): ReactElement {
  const tone = getAvatarTone(name);
  const backgroundColor = useColors().tones[tone].background;
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Typography
        variant={size > 48 ? 'heading' : 'bodyStrong'}
        color={tone}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: theme.radii.pill, alignItems: 'center', justifyContent: 'center' },
});
