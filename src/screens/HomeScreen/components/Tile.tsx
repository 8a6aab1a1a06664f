import type { ReactElement } from 'react';

import { Typography } from '@/components/ui/Typography';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';

import { useHomeStyles } from '../styles';

export const Tile = ({
    label,
    icon,
    ...rest
}: TouchableProps & { label: string; icon: IconName }): ReactElement => {
    const st = useHomeStyles();
    return (
        <Touchable aria-label={label} style={st.tile} contentStyle={st.tileContent} {...rest}>
            <Icon name={icon} tone="accent" />
            <Typography size="strong">{label}</Typography>
        </Touchable>
    );
};
