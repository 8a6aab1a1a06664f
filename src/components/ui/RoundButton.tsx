import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { useUiStyles } from './styles';
import { Touchable, type TouchableProps } from './Touchable';

export interface RoundButtonProps extends TouchableProps {
    label: string;
    icon: IconName;
    isFilled?: boolean;
}

export const RoundButton = ({ label, icon, isFilled, ...rest }: RoundButtonProps): ReactElement => {
    const st = useUiStyles();
    return (
        <Touchable
            aria-label={label}
            style={[st.round, isFilled && st.primary]}
            contentStyle={st.roundContent}
            {...rest}
        >
            <Icon name={icon} tone={isFilled ? 'ink' : 'text'} size={24} />
        </Touchable>
    );
};
