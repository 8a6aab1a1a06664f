import type { ReactElement } from 'react';
import { IconButton } from 'react-native-paper';

import { Icon, type IconName } from './Icon';
import { useUiStyles } from './styles';
import { usePressProps, type TouchableProps } from './Touchable';

export interface RoundButtonProps extends TouchableProps {
    label: string;
    icon: IconName;
    isFilled?: boolean;
}

export const RoundButton = ({ label, icon, isFilled, ...rest }: RoundButtonProps): ReactElement => {
    const st = useUiStyles();
    return (
        <IconButton
            accessibilityLabel={label}
            icon={({ size }) => <Icon name={icon} tone={isFilled ? 'ink' : 'text'} size={size} />}
            hitSlop={0}
            style={[st.round, isFilled && st.primary, rest.isDisabled && st.disabled]}
            {...usePressProps(rest)}
        />
    );
};
