import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { styles } from './TileGrid.styles';

interface TileRowProps {
  columnCount: number;
  children: ReactNode;
}

/** Pads a short row with empty cells, so that every tile has the same width. */
export function TileRow({ columnCount, children }: TileRowProps): ReactElement {
  const tiles = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.row}>
      {Array.from({ length: columnCount }, (_, index) => (
        <View key={tiles[index]?.key ?? index} style={styles.cell}>
          {tiles[index]}
        </View>
      ))}
    </View>
  );
}
