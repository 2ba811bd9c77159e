import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { useColors, type Tone } from './theme';

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ name, tone = 'accent', size = 60 }: IconTileProps): ReactElement {
  const colors = useColors();

  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[`${tone}Soft`],
      }}
    >
      <Icon name={name} size={Math.round(size * 0.48)} color={tone} />
    </View>
  );
}
