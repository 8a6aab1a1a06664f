import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useIsShort, useIsSideBySide } from '@/hooks/useIsShort';

import { TitleBar } from '../layout/TitleBar';
import { Untouchable } from '../TapSurface/Untouchable';
import { STATUS_HEIGHT, useStageStyles } from './styles';

interface StageLayoutProps {
    title: string;
    /** For the right of the title bar. */
    action?: ReactNode;
    /** This and the footnote may hold buttons, and put all else in an `Untouchable`. */
    status: ReactNode;
    figures: ReactNode;
    timeline: ReactNode;
    footnote: ReactNode;
}

/** All that stands above the pad. Each part has a set height, so nothing that comes or goes moves the pad. */
export const StageLayout = ({ title, action, ...parts }: StageLayoutProps): ReactElement => {
    const st = useStageStyles();
    const isShort = useIsShort();
    const { fontScale } = useWindowDimensions();
    const titleBar = <TitleBar title={title} action={action} />;
    const status = (
        <View style={[st.status, { minHeight: STATUS_HEIGHT * fontScale }]}>{parts.status}</View>
    );
    const figures = (
        <Untouchable testID="run-feedback" style={[st.figures, isShort && st.shortFigures]}>
            {parts.figures}
        </Untouchable>
    );
    const timeline = <Untouchable>{parts.timeline}</Untouchable>;
    const footnote = <View style={st.footnote}>{parts.footnote}</View>;

    if (useIsSideBySide()) {
        return (
            <>
                <View style={[st.row, st.upperRow]}>
                    <View style={st.main}>{titleBar}</View>
                    <View style={st.side}>{status}</View>
                </View>
                <View style={[st.row, st.lowerRow]}>
                    <View style={st.main}>{timeline}</View>
                    <View style={st.side}>
                        {figures}
                        {footnote}
                    </View>
                </View>
            </>
        );
    }
    return (
        <>
            {titleBar}
            <View style={[st.stack, isShort && st.shortStack]}>
                {status}
                {figures}
                {timeline}
                {footnote}
            </View>
        </>
    );
};
