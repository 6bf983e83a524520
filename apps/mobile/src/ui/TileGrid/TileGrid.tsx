import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { splitIntoRows } from './tileColumns';
import { styles } from './TileGrid.styles';
import { TileRow } from './TileRow';
import { useTileColumnCount } from './useTileColumnCount';

export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  const { columnCount, onLayout } = useTileColumnCount();

  return (
    <View onLayout={onLayout} style={styles.grid}>
      {splitIntoRows(Children.toArray(children), columnCount).map((tiles, rowIndex) => (
        <TileRow key={rowIndex} columnCount={columnCount}>
          {tiles}
        </TileRow>
      ))}
    </View>
  );
}
