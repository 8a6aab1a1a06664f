import { useState, type ReactElement } from 'react';
import { View, type TextProps } from 'react-native';

import { clamp } from '@/core/utils/numbers';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { CARD_INSET, GAP } from '@/theme/metrics';

import { Typography, Hint } from './Typography';
import { useUiStyles } from './styles';

interface ComparisonTableProps<Side> {
    sides: readonly { name: string; of: Side; testID?: string }[];
    /** A cell's testID joins its side's and its row's. */
    rows: readonly { label: string; valueOf: (side: Side) => string | number; testID?: string }[];
}

/**
 * The same figures for two things. A label with no room beside its figures takes a line of its own,
 * so that no word is broken. Paper's DataTable cuts each cell at one line.
 */
export const ComparisonTable = <Side,>({
    sides,
    rows,
}: ComparisonTableProps<Side>): ReactElement => {
    const st = useUiStyles();
    const [width, onLayout] = useMeasuredWidth(CARD_INSET);
    // Every column is as wide as the widest cell, up to an equal share of a whole line.
    const [widest, setWidest] = useState(0);
    const maxWidth = (width + GAP) / sides.length - GAP;
    const cell: TextProps = {
        style: [
            st.tableCell,
            { minWidth: clamp(widest, width / (sides.length + 1) - GAP, maxWidth), maxWidth },
        ],
        onLayout: ({ nativeEvent: { layout } }) =>
            setWidest((known) => Math.max(known, Math.floor(layout.width))),
    };
    return (
        <View role="table" onLayout={onLayout}>
            <View role="row" style={st.tableRow}>
                <View role="cell" style={st.tableLabel} />
                <View style={st.tableCells}>
                    {sides.map(({ name }) => (
                        <Hint key={name} role="columnheader" {...cell}>
                            {name}
                        </Hint>
                    ))}
                </View>
            </View>
            {rows.map((row) => (
                <View key={row.label} role="row" style={st.tableRow}>
                    <Hint role="rowheader" style={st.tableLabel}>
                        {row.label}
                    </Hint>
                    <View style={st.tableCells}>
                        {sides.map((side) => (
                            <Typography
                                key={side.name}
                                role="cell"
                                size="strong"
                                {...cell}
                                testID={side.testID && row.testID && `${side.testID}-${row.testID}`}
                            >
                                {row.valueOf(side.of)}
                            </Typography>
                        ))}
                    </View>
                </View>
            ))}
        </View>
    );
};
