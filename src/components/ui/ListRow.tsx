import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useI18n } from '@/hooks/useI18n';

import { Typography, Hint } from './Typography';
import { Icon, type IconName } from './Icon';
import { useUiStyles } from './styles';
import { Touchable, type TouchableProps } from './Touchable';

interface CaptionedProps {
    title: string;
    detail?: string;
    children?: ReactNode;
}

/** A title over its detail, taking the free width of a row. */
export const Captioned = ({ title, detail, children }: CaptionedProps): ReactElement => {
    const st = useUiStyles();
    return (
        <View style={[st.captioned, st.tightStack]}>
            <Typography size="strong">{title}</Typography>
            {detail !== undefined && <Hint>{detail}</Hint>}
            {children}
        </View>
    );
};

interface ListRowProps extends TouchableProps, CaptionedProps {
    leading?: ReactNode;
    icon?: IconName | null;
    isLocked?: boolean;
}

/** Paper's List.Item sets its own type and side margins, and cuts long titles short. */
export const ListRow = ({
    title,
    detail,
    leading,
    icon = 'chevron-forward',
    isLocked,
    children,
    ...rest
}: ListRowProps): ReactElement => {
    const st = useUiStyles();
    const { t } = useI18n();
    const mark = isLocked ? 'lock-closed' : icon;
    return (
        <Touchable
            aria-label={isLocked ? t('common.locked', { name: title }) : undefined}
            style={st.listRow}
            contentStyle={st.listRowContent}
            {...rest}
        >
            <View style={st.listRowBody}>
                {leading}
                <Captioned title={title} detail={detail}>
                    {children}
                </Captioned>
            </View>
            {mark && <Icon name={mark} tone="secondary" size={18} />}
        </Touchable>
    );
};
