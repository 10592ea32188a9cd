import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { BRAND, ON_FILL } from '../../theme/colors';

/** The lapwing, for a blue background. */
export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Path
        fill={ON_FILL.text}
        d="M26 6c7 9 15 13 27 13 7 0 12 4 14 10l10 3-10 4c0 4 2 9 2 16 0 14-11 23-26 23C26 75 13 65 4 50c10 3 20 2 28-3 5-3 7-8 8-14 0-3 1-5 3-8-8-3-14-10-17-19z"
      />
      <Path fill={BRAND.sky} d="M24 57c10 0 19-3 27-9 1 10-5 17-13 17-6 0-11-3-14-8z" />
      <Circle cx={57} cy={30} r={2.8} fill={BRAND.navy} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M39 74v14h6M50 73v15h6" stroke={ON_FILL.text} strokeWidth={3.2} />
        <Path d="M82 25q4 7 0 14M89 20q7 12 0 24" stroke={BRAND.sky} strokeWidth={3.4} />
      </G>
    </Svg>
  );
}
