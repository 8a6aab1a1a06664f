import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View, type FlatListProps, type LayoutChangeEvent } from 'react-native';

import { createListLayout } from './listLayout';
import { useLayoutStyles } from './styles';

interface MeasuredListProps<Item> extends Omit<FlatListProps<Item>, 'renderItem'> {
    keyExtractor: (item: Item) => string;
    header?: ReactNode;
    /** Any gap after the item is part of it. */
    drawItem: (item: Item) => ReactNode;
}

/**
 * A list of any length whose items differ in size. FlatList alone notes where each one lies, but a
 * browser reports only changes of size, so those places go stale and the list jumps.
 */
export const MeasuredList = <Item,>({
    header,
    drawItem,
    ...list
}: MeasuredListProps<Item>): ReactElement => {
    const st = useLayoutStyles();
    const [layout] = useState(() => createListLayout<Item>(list.keyExtractor));
    const sizeIn = ({ nativeEvent }: LayoutChangeEvent): number =>
        nativeEvent.layout[list.horizontal ? 'width' : 'height'];
    return (
        <FlatList
            {...list}
            getItemLayout={layout.placeOf}
            ListHeaderComponent={
                <View onLayout={(event) => layout.noteHeader(sizeIn(event))}>{header}</View>
            }
            renderItem={({ item }) => (
                <View style={st.grow} onLayout={(event) => layout.noteItem(item, sizeIn(event))}>
                    {drawItem(item)}
                </View>
            )}
        />
    );
};
