import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../ui/Icon';
import { useLayoutStyles } from './styles';

/** Fills a screen that has one thing to say. */
export const Message = ({
    icon,
    children,
}: {
    icon?: IconName;
    children: ReactNode;
}): ReactElement => (
    <View style={useLayoutStyles().message}>
        {icon && <Icon name={icon} tone="accent" size={48} />}
        {children}
    </View>
);
