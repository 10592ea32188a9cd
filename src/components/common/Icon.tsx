import {
  MaterialIcons,
  type MaterialIconsIconName,
} from '@react-native-vector-icons/material-icons/static';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { DetectorId } from '../../models/detector';

export type IconName = MaterialIconsIconName | 'pocket';

export const DETECTOR_ICONS: Record<DetectorId, IconName> = {
  motion: 'vibration',
  pocket: 'pocket',
  proximity: 'sensors',
  charger: 'power',
  battery_full: 'battery-charging-full',
  headset: 'headphones',
  wifi: 'wifi',
  wrong_password: 'password',
  clap_find: 'waving-hand',
};

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, color, size = 24 }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      {name === 'pocket' ? (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path
            d="M8.5 9.5V4a1 1 0 0 1 1-1h5a1 1 0 0 1 1 1v5.5"
            stroke={color}
            strokeWidth={2}
            fill="none"
          />
          <Path d="M4.5 11h15v7L12 22.5 4.5 18z" fill={color} />
        </Svg>
      ) : (
        <MaterialIcons name={name} size={size} color={color} />
      )}
    </View>
  );
}
