import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Typography, Hint } from './Typography';
import { useUiStyles } from './styles';

interface ComparisonTableProps<Side> {
    sides: readonly { name: string; of: Side; testID?: string }[];
    /** A cell's testID joins its side's and its row's. */
    rows: readonly { label: string; valueOf: (side: Side) => string | number; testID?: string }[];
}

/** The same figures for two things, as a table. Paper's DataTable cuts each cell at one line. */
export const ComparisonTable = <Side,>({
    sides,
    rows,
}: ComparisonTableProps<Side>): ReactElement => {
    const st = useUiStyles();
    return (
        <View role="table">
            <View role="row" style={st.tableRow}>
                <View role="cell" style={st.tableLabel} />
                {sides.map(({ name }) => (
                    <Hint key={name} role="columnheader" style={st.tableCell}>
                        {name}
                    </Hint>
                ))}
            </View>
            {rows.map((row) => (
                <View key={row.label} role="row" style={st.tableRow}>
                    <Hint role="rowheader" style={st.tableLabel}>
                        {row.label}
                    </Hint>
                    {sides.map((side) => (
                        <Typography
                            key={side.name}
                            role="cell"
                            size="strong"
                            style={st.tableCell}
                            testID={side.testID && row.testID && `${side.testID}-${row.testID}`}
                        >
                            {row.valueOf(side.of)}
                        </Typography>
                    ))}
                </View>
            ))}
        </View>
    );
};
