import type { ReactElement } from 'react';

import { Typography } from './Typography';
import { Icon, type IconName } from './Icon';
import { useUiStyles } from './styles';
import { Touchable, type TouchableProps } from './Touchable';

interface PillButtonProps extends TouchableProps {
    label: string;
    icon?: IconName;
    look?: 'primary' | 'plain' | 'danger';
}

const TONES = { primary: 'ink', plain: 'text', danger: 'danger' } as const;

/** Paper's own button cuts its label at one line, which long words and large text need more than. */
export const PillButton = ({
    label,
    icon,
    look = 'plain',
    ...rest
}: PillButtonProps): ReactElement => {
    const st = useUiStyles();
    return (
        <Touchable
            // A button that takes another's place is another control, though React could reuse the view.
            key={label}
            aria-label={label}
            style={[st.pill, look === 'primary' ? st.primary : st.plain]}
            contentStyle={st.pillContent}
            {...rest}
        >
            {icon && <Icon name={icon} tone={TONES[look]} size={18} />}
            <Typography size="strong" tone={TONES[look]} isCentred>
                {label}
            </Typography>
        </Touchable>
    );
};
