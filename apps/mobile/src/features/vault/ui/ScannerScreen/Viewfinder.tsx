import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { palettes } from '@/theme/tokens';

import { styles } from './ScannerScreen.styles';

/** Of the preview's shorter side. */
const SIZE = '62%';
const CORNERS_PATH = [
  'M2 22V12A10 10 0 0 1 12 2H22',
  'M78 2H88A10 10 0 0 1 98 12V22',
  'M98 78V88A10 10 0 0 1 88 98H78',
  'M22 98H12A10 10 0 0 1 2 88V78',
].join('');

export function Viewfinder(): ReactElement {
  return (
    <View aria-hidden style={styles.viewfinder}>
      <Svg width={SIZE} height={SIZE} viewBox="0 0 100 100">
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={palettes.dark.lighting.solid}
          strokeLinecap="round"
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}
